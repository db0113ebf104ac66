export { BarChart } from './BarChart';
export { CHART_HEIGHT } from './layout';
export { LineChart } from './LineChart';
export type { ChartSample, TimeUnit } from './types';
export { formatSampleTime } from './describeChart';
export { TIME_UNIT_MS } from './scales';
