import { formatNumber } from '../../lib/format';
import { createLinearScale, isMeasured, listValueTicks, type Interval, type Scale } from './scales';
import type { ChartProps } from './types';

export const CHART_HEIGHT = 176;
export const MAX_LABEL_FONT_SCALE = 1.3;

/** Leaves room above the plot for the touch readout and the reference label. */
const PLOT_TOP = 32;
const TIME_AXIS_HEIGHT = 28;
/** Holds half of the last time label. */
const PLOT_RIGHT_MARGIN = 16;
const VALUE_LABEL_MARGIN = 8;
const DIGIT_WIDTH = 7;
const TIME_LABEL_WIDTH = 60;
const MIN_FRACTIONAL_STEP = 0.01;

export interface ChartLayout {
  left: number;
  right: number;
  top: number;
  bottom: number;
  timeLabelWidth: number;
  valueTicks: { value: number; label: string }[];
  timeToX: Scale;
  xToTime: Scale;
  valueToY: Scale;
}

export function computeChartLayout(
  { samples, reference, minAxisMax = 0 }: ChartProps,
  timeDomain: Interval,
  width: number,
  fontScale: number,
): ChartLayout {
  const values = samples.filter(isMeasured).map((sample) => sample.value);
  const minStep = values.every(Number.isInteger) ? 1 : MIN_FRACTIONAL_STEP;
  const tickValues = listValueTicks([...values, reference?.value ?? 0, minAxisMax], minStep);
  const valueTicks = tickValues.map((value) => ({ value, label: formatNumber(value, 2) }));

  const labelScale = Math.min(fontScale, MAX_LABEL_FONT_SCALE);
  const maxLabelLength = Math.max(...valueTicks.map((tick) => tick.label.length));
  const left = maxLabelLength * DIGIT_WIDTH * labelScale + VALUE_LABEL_MARGIN;
  const right = width - PLOT_RIGHT_MARGIN * labelScale;
  const bottom = CHART_HEIGHT - TIME_AXIS_HEIGHT;
  return {
    left,
    right,
    top: PLOT_TOP,
    bottom,
    timeLabelWidth: TIME_LABEL_WIDTH * labelScale,
    valueTicks,
    timeToX: createLinearScale(timeDomain, [left, right]),
    xToTime: createLinearScale([left, right], timeDomain),
    valueToY: createLinearScale([Math.min(...tickValues), Math.max(...tickValues)], [bottom, PLOT_TOP]),
  };
}
