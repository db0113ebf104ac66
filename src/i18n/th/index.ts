import { account } from './account';
import { cameras } from './cameras';
import { charts } from './charts';
import { common } from './common';
import { home } from './home';
import { map } from './map';
import { nearby } from './nearby';
import { points } from './points';
import { road } from './road';
import { search } from './search';
import { settings } from './settings';
import { staff } from './staff';

export const th = { account, cameras, charts, common, home, map, nearby, points, road, search, settings, staff };
