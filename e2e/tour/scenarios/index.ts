import type { Scenario } from '../scenario';
import { CAMERA_SCENARIOS } from './cameras';
import { FAILURE_SCENARIOS } from './failures';
import { HOME_SCENARIOS } from './home';
import { MAP_SCENARIOS } from './maps';
import { POINT_SCENARIOS } from './points';
import { SETTINGS_SCENARIOS } from './settings';
import { STAFF_SCENARIOS } from './staff';

/** Every screen in every state. The accessibility test and the screenshots both follow this list. */
export const SCENARIOS: Record<string, Scenario> = {
  ...HOME_SCENARIOS,
  ...POINT_SCENARIOS,
  ...MAP_SCENARIOS,
  ...SETTINGS_SCENARIOS,
  ...STAFF_SCENARIOS,
  ...CAMERA_SCENARIOS,
  ...FAILURE_SCENARIOS,
};
