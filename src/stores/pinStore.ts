import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';
import type { Layer, Point } from '../services/api/types';
import { listKeysWithPrefix, readJsonItem, type StorageAdapter } from '../services/device/storage';

export const PIN_LIMIT = 50;

// One entry per pin, so that a damaged entry or a failed read cannot affect the other pins.
const KEY_PREFIX = 'pin.v1:';

export interface Pin {
  pointId: string;
  layer: Layer;
  /** RFC 3339. */
  createdAt: string;
  /** The point as last received. */
  point: Point;
  /** False after a successful response that lacks the point. */
  isAvailable: boolean;
  /** When `point` and `isAvailable` were last confirmed, in epoch milliseconds. */
  fetchedAt: number;
}

type AddPinResult = 'added' | 'limitReached' | 'saveFailed';

export interface PinState {
  /** Newest first. */
  pins: Pin[];
  addPin(point: Point): Promise<AddPinResult>;
  restorePin(pin: Pin): Promise<AddPinResult>;
  /** Resolves to false, with nothing changed, when the storage fails. */
  removePin(pointId: string): Promise<boolean>;
  /** Resolves to false, with nothing changed, when the storage fails. */
  clearPins(): Promise<boolean>;
  /** Records that a request for `requestedIds` returned `points`. */
  updatePins(requestedIds: string[], points: Point[], fetchedAt: number): void;
  /** Updates the pins that `points` holds a newer copy of. */
  updateOlderPins(points: Point[], fetchedAt: number): void;
}

interface PinStoreOptions {
  storage: StorageAdapter;
  freeStorage(): Promise<void>;
  /** Returns when the server last sent the point, in epoch milliseconds. */
  getFetchTime(pointId: string): number;
}

function sortNewestFirst(pins: Pin[]): Pin[] {
  return [...pins].sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
}

async function readPins(storage: StorageAdapter): Promise<Pin[]> {
  const keys = await listKeysWithPrefix(storage, KEY_PREFIX);
  const pins = await Promise.all(keys.map((key) => readJsonItem<Pin>(storage, key)));
  return sortNewestFirst(pins.filter((pin): pin is Pin => pin?.point?.id !== undefined));
}

export async function loadPinStore({
  storage,
  freeStorage,
  getFetchTime,
}: PinStoreOptions): Promise<StoreApi<PinState>> {
  const storedPins = await readPins(storage);
  const writePins = (pins: Pin[]): Promise<void> =>
    storage.setItems(pins.map((pin) => [KEY_PREFIX + pin.pointId, JSON.stringify(pin)]));

  return createStore<PinState>()((set, get) => {
    const insertPins = (pins: Pin[]): void => set({ pins: sortNewestFirst([...pins, ...get().pins]) });
    const dropPins = (ids: string[]): void => set({ pins: get().pins.filter((pin) => !ids.includes(pin.pointId)) });

    async function savePin(pin: Pin): Promise<AddPinResult> {
      if (get().pins.some(({ pointId }) => pointId === pin.pointId)) return 'added';
      if (get().pins.length >= PIN_LIMIT) return 'limitReached';
      insertPins([pin]);
      try {
        await writePins([pin]).catch(() => freeStorage().then(() => writePins([pin])));
        return 'added';
      } catch {
        dropPins([pin.pointId]);
        return 'saveFailed';
      }
    }

    async function deletePins(pins: Pin[]): Promise<boolean> {
      const pointIds = pins.map((pin) => pin.pointId);
      dropPins(pointIds);
      try {
        await storage.removeItems(pointIds.map((pointId) => KEY_PREFIX + pointId));
        return true;
      } catch {
        insertPins(pins);
        return false;
      }
    }

    return {
      pins: storedPins,
      addPin: (point) =>
        savePin({
          pointId: point.id,
          layer: point.layer,
          createdAt: new Date().toISOString(),
          point,
          isAvailable: true,
          fetchedAt: getFetchTime(point.id),
        }),
      restorePin: savePin,
      removePin: (pointId) => deletePins(get().pins.filter((pin) => pin.pointId === pointId)),
      clearPins: () => deletePins(get().pins),
      updatePins(requestedIds, points, fetchedAt) {
        const isRequested = (pin: Pin): boolean => requestedIds.includes(pin.pointId);
        if (!get().pins.some(isRequested)) return;
        const pins = get().pins.map((pin) => {
          if (!isRequested(pin)) return pin;
          const point = points.find(({ id }) => id === pin.pointId);
          // An unchanged point keeps its identity, so that its card does not render again.
          return { ...pin, point: replaceEqualDeep(pin.point, point ?? pin.point), isAvailable: !!point, fetchedAt };
        });
        set({ pins });
        writePins(pins.filter(isRequested)).catch(() => undefined);
      },

      updateOlderPins(points, fetchedAt) {
        const olderPins = get().pins.filter((pin) => pin.fetchedAt <= fetchedAt);
        const olderIds = new Set(olderPins.map((pin) => pin.pointId));
        const newerPoints = points.filter(({ id }) => olderIds.has(id));
        const newerIds = newerPoints.map(({ id }) => id);
        get().updatePins(newerIds, newerPoints, fetchedAt);
      },
    };
  });
}
