export interface ChartSample {
  /** Epoch milliseconds. */
  time: number;
  /** Null where the value is missing. */
  value: number | null;
}

export interface MeasuredSample extends ChartSample {
  value: number;
}

export type TimeUnit = 'hour' | 'day';

export interface ChartProps {
  /** Oldest first. */
  samples: readonly ChartSample[];
  /** Names the series in the spoken summary. */
  label: string;
  /** Writes a value with its unit. */
  formatValue: (value: number) => string;
  timeUnit?: TimeUnit;
  isStale?: boolean;
  reference?: { value: number; label: string };
  /** The value axis reaches at least this value, so that small values look small. */
  minAxisMax?: number;
}
