import type { Journey } from '../journey';
import { CAMERA_JOURNEYS } from './cameras';
import { FAILURE_JOURNEYS } from './failures';
import { HOME_JOURNEYS } from './home';
import { MAP_JOURNEYS } from './maps';
import { POINT_JOURNEYS } from './points';
import { SETTINGS_JOURNEYS } from './settings';
import { STAFF_JOURNEYS } from './staff';

/** Every screen in every state. The accessibility test and the screenshots both follow this list. */
export const JOURNEYS: Record<string, Journey> = {
  ...HOME_JOURNEYS,
  ...POINT_JOURNEYS,
  ...MAP_JOURNEYS,
  ...SETTINGS_JOURNEYS,
  ...STAFF_JOURNEYS,
  ...CAMERA_JOURNEYS,
  ...FAILURE_JOURNEYS,
};
