import type { ReactElement } from 'react';
import { Circle, Rect } from 'react-native-svg';

import { MARKER_COLORS } from '../../theme';
import { ChartFrame, type PlotState } from './ChartFrame';
import { TIME_UNIT_MS } from './scales';
import type { ChartProps, ChartSample } from './types';

const BAR_WIDTH_RATIO = 0.68;
const MAX_BAR_WIDTH = 28;
const MIN_BAR_HEIGHT = 2;
const BAR_RADIUS = 2.5;
const MISSING_DOT_RADIUS = 1.5;

/** Draws one bar per bucket of one `timeUnit`, and a dot for a bucket without a value. */
export function BarChart(chart: ChartProps): ReactElement {
  const { samples, timeUnit = 'hour' } = chart;
  const bucketMs = TIME_UNIT_MS[timeUnit];
  const period = [samples[0]?.time ?? 0, samples.at(-1)?.time ?? 0] as const;
  return (
    <ChartFrame chart={chart} period={period} paddingMs={bucketMs / 2}>
      {(plot) => samples.map((sample) => <Bar key={sample.time} sample={sample} bucketMs={bucketMs} plot={plot} />)}
    </ChartFrame>
  );
}

interface BarProps {
  sample: ChartSample;
  bucketMs: number;
  plot: PlotState;
}

function Bar({ sample, bucketMs, plot }: BarProps): ReactElement {
  const { timeToX, valueToY } = plot.layout;
  const centerX = timeToX(sample.time);
  const baselineY = valueToY(0);
  if (sample.value === null) {
    return (
      <Circle
        cx={centerX}
        cy={baselineY - MISSING_DOT_RADIUS * 2}
        r={MISSING_DOT_RADIUS}
        fill={MARKER_COLORS.unknown}
      />
    );
  }

  const width = Math.min((timeToX(sample.time + bucketMs) - centerX) * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
  const height = Math.max(Math.abs(valueToY(sample.value) - baselineY), MIN_BAR_HEIGHT);
  return (
    <Rect
      x={centerX - width / 2}
      y={sample.value < 0 ? baselineY : baselineY - height}
      width={width}
      height={height}
      rx={BAR_RADIUS}
      fill={sample === plot.activeSample ? plot.strongColor : plot.mutedColor}
    />
  );
}
