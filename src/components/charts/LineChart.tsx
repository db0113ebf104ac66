import type { ReactElement } from 'react';
import { Circle, Polygon, Polyline } from 'react-native-svg';

import { HOUR_MS } from '../../lib/time';
import { useTheme } from '../../theme';
import { ChartFrame, type PlotState } from './ChartFrame';
import { isMeasured, splitAtGaps } from './scales';
import type { ChartProps, MeasuredSample, TimeUnit } from './types';

/** Samples further apart than this are not joined. */
const MAX_GAP_MS: Record<TimeUnit, number> = { hour: 3 * HOUR_MS, day: 36 * HOUR_MS };
const LINE_WIDTH = 2;
const AREA_OPACITY = 0.14;
const ACTIVE_DOT_RADIUS = 5;

interface LineChartProps extends ChartProps {
  /** Defaults to the time of the first sample. */
  startTime?: number;
  /** Defaults to the time of the last sample. */
  endTime?: number;
}

/** Draws samples at irregular times as a line over a tinted area. */
export function LineChart({ startTime, endTime, ...chart }: LineChartProps): ReactElement {
  const { samples, timeUnit = 'hour' } = chart;
  const period = [startTime ?? samples[0]?.time ?? 0, endTime ?? samples.at(-1)?.time ?? 0] as const;
  const runs = splitAtGaps(samples, MAX_GAP_MS[timeUnit]);
  return (
    <ChartFrame chart={chart} period={period}>
      {(plot) => (
        <>
          {runs.map((run) => (
            <LineRun key={run[0]?.time} run={run} plot={plot} />
          ))}
          <ActiveDot plot={plot} />
        </>
      )}
    </ChartFrame>
  );
}

function LineRun({ run, plot }: { run: MeasuredSample[]; plot: PlotState }): ReactElement | null {
  const { timeToX, valueToY } = plot.layout;
  const first = run[0];
  const last = run.at(-1);
  if (!first || !last) return null;
  if (first === last) {
    return <Circle cx={timeToX(first.time)} cy={valueToY(first.value)} r={LINE_WIDTH} fill={plot.strongColor} />;
  }

  const toPoints = (samples: MeasuredSample[]): string =>
    samples.map(({ time, value }) => `${timeToX(time)},${valueToY(value)}`).join(' ');
  return (
    <>
      <Polygon
        points={toPoints([{ ...first, value: 0 }, ...run, { ...last, value: 0 }])}
        fill={plot.strongColor}
        fillOpacity={AREA_OPACITY}
      />
      <Polyline
        points={toPoints(run)}
        fill="none"
        stroke={plot.strongColor}
        strokeWidth={LINE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}

function ActiveDot({ plot }: { plot: PlotState }): ReactElement | null {
  const { colors } = useTheme();
  const { activeSample, layout } = plot;
  if (!isMeasured(activeSample)) return null;
  return (
    <Circle
      cx={layout.timeToX(activeSample.time)}
      cy={layout.valueToY(activeSample.value)}
      r={ACTIVE_DOT_RADIUS}
      fill={plot.strongColor}
      stroke={colors.card}
      strokeWidth={LINE_WIDTH}
    />
  );
}
