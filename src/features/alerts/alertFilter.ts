import type { CameraAlert } from '../../services/api/types';

export interface AlertFilter {
  roadNo: string | null;
  isUnacknowledgedOnly: boolean;
}

export const EMPTY_ALERT_FILTER: AlertFilter = { roadNo: null, isUnacknowledgedOnly: false };

export function filterAlerts(
  alerts: readonly CameraAlert[],
  { roadNo, isUnacknowledgedOnly }: AlertFilter,
): CameraAlert[] {
  return alerts.filter(
    (alert) => (roadNo === null || alert.roadNo === roadNo) && !(isUnacknowledgedOnly && alert.acknowledgedOnWeb),
  );
}
