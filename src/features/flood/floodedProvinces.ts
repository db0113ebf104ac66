import { isReadingStale } from '../../lib/staleness';
import type { ProvinceOverview } from '../../services/api/types';

interface ProvinceFloods {
  province: ProvinceOverview;
  /** Points last read as flooded or impassable, stale ones included. */
  floodedCount: number;
  staleCount: number;
}

/** The provinces that have a flooded point, the most flooded first. */
export function listFloodedProvinces(overview: readonly ProvinceOverview[], now: number): ProvinceFloods[] {
  return overview
    .filter(({ floodedReadTimes }) => floodedReadTimes.length > 0)
    .map((province) => ({
      province,
      floodedCount: province.floodedReadTimes.length,
      staleCount: province.floodedReadTimes.filter((readAt) => isReadingStale(readAt, now)).length,
    }))
    .sort((first, second) => second.floodedCount - first.floodedCount);
}
