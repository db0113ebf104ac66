import type { Coordinates } from '../../../src/lib/geo';
import type { LocationAdapter, LocationPermission, PositionResult } from '../../../src/services/device/location';

interface LocationDouble extends jest.Mocked<LocationAdapter> {
  setPermission(permission: LocationPermission): void;
  /** Sets what the user answers when the system prompt is shown. */
  setPromptAnswer(answer: LocationPermission): void;
  /** Makes `getPosition` deliver a fresh, precise position. */
  setPosition(coordinates: Coordinates): void;
  setResult(result: PositionResult): void;
}

/** Starts like a fresh install: the permission is undetermined and there is no position. */
export function createLocationDouble(): LocationDouble {
  let permission: LocationPermission = 'undetermined';
  let promptAnswer: LocationPermission = 'granted';
  let result: PositionResult = { status: 'unavailable' };

  return {
    getPermission: jest.fn(async () => permission),
    requestPermission: jest.fn(async () => {
      permission = promptAnswer;
      return permission;
    }),
    getPosition: jest.fn(async () => result),
    openPermissionSettings: jest.fn(async () => {}),
    openServiceSettings: jest.fn(async () => {}),
    setPermission(value) {
      permission = value;
    },
    setPromptAnswer(value) {
      promptAnswer = value;
    },
    setPosition({ lat, lng }) {
      result = { status: 'located', position: { lat, lng, ageMs: 0, isApproximate: false } };
    },
    setResult(value) {
      result = value;
    },
  };
}
