import { groupBy } from '../../lib/groupBy';
import type { Payload } from '../api/apiClient';
import type { Point } from '../api/types';
import { readJsonItem, type StorageAdapter } from '../device/storage';

const INDEX_KEY = 'floods.v1';

interface FloodIndex extends Omit<Payload<Point[]>, 'value'> {
  provinceCodes: string[];
}

/** The national flood layer, one entry per province, never evicted. The caller runs the calls in sequence. */
interface FloodStorage {
  /** Returns null unless every province is readable, because a partial layer could show a flooded road as clear. */
  loadFloods(): Promise<Payload<Point[]> | null>;
  saveFloods(payload: Payload<Point[]>): Promise<void>;
}

function getProvinceKey(provinceCode: string): string {
  return `${INDEX_KEY}:${provinceCode}`;
}

export function createFloodStorage(storage: StorageAdapter): FloodStorage {
  let storedPoints: Point[] | null = null;

  return {
    async loadFloods() {
      const index = await readJsonItem<FloodIndex>(storage, INDEX_KEY);
      if (!Array.isArray(index?.provinceCodes)) return null;
      const lists = await Promise.all(
        index.provinceCodes.map((code) => readJsonItem<Point[]>(storage, getProvinceKey(code))),
      );
      if (!lists.every((list) => Array.isArray(list))) return null;
      // The server's order, which lets the next response share these objects.
      storedPoints = lists.flat().sort((first, second) => (first.id < second.id ? -1 : 1));
      return { value: storedPoints, etag: index.etag, fetchedAt: index.fetchedAt };
    },
    async saveFloods({ value: points, etag, fetchedAt }) {
      const provinces = [...groupBy(points, (point) => point.province)];
      const index: FloodIndex = { etag, fetchedAt, provinceCodes: provinces.map(([code]) => code) };
      const changedProvinces = points === storedPoints ? [] : provinces;
      await storage.setItems(changedProvinces.map(([code, list]) => [getProvinceKey(code), JSON.stringify(list)]));
      // iOS continues a batch past a failed entry, which would leave the new ETag on an old province.
      await storage.setItems([[INDEX_KEY, JSON.stringify(index)]]);
      storedPoints = points;
    },
  };
}
