import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type GestureResponderEvent } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useDisplayContext } from '../../hooks/useDisplayContext';
import { joinDetails } from '../../lib/format';
import { MARKER_COLORS, useTheme } from '../../theme';
import { Typography } from '../ui';
import { ChartLabels, ChartReadout } from './ChartLabels';
import { describeChart, formatSampleTime } from './describeChart';
import { CHART_HEIGHT, computeChartLayout, type ChartLayout } from './layout';
import { findNearestSample, isMeasured, type Interval } from './scales';
import type { ChartProps, ChartSample } from './types';

export interface PlotState {
  layout: ChartLayout;
  /** The touched sample or, without one, the latest sample that has a value. */
  activeSample: ChartSample;
  strongColor: string;
  mutedColor: string;
}

interface ChartFrameProps {
  chart: ChartProps;
  period: Interval;
  /** Extends the time axis at both ends, so that the first and last marks fit. */
  paddingMs?: number;
  children: (plot: PlotState) => ReactNode;
}

/** Draws what both chart types share: axes, reference line, touch readout and spoken summary. */
export function ChartFrame({ chart, period, paddingMs = 0, children }: ChartFrameProps): ReactElement {
  const { samples, formatValue, reference, isStale = false, timeUnit = 'hour' } = chart;
  const context = useDisplayContext();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const [selectedTime, setSelectedTime] = useState<number>();

  const latestSample = samples.filter(isMeasured).at(-1);
  if (!latestSample) {
    return (
      <View style={styles.empty}>
        <Typography variant="label" color="textSecondary" align="center">
          {context.t('charts.noDataForPeriod')}
        </Typography>
      </View>
    );
  }

  const layout = computeChartLayout(chart, [period[0] - paddingMs, period[1] + paddingMs], width, fontScale);
  const { left, right, bottom, timeToX, valueToY } = layout;
  const selectedSample = samples.find((sample) => sample.time === selectedTime);

  function selectSample(event: GestureResponderEvent): void {
    setSelectedTime(findNearestSample(samples, layout.xToTime(event.nativeEvent.locationX))?.time);
  }

  function renderRule(value: number, color: string, dashes?: string): ReactElement {
    const y = valueToY(value);
    return <Line key={value} x1={left} x2={right} y1={y} y2={y} stroke={color} strokeDasharray={dashes} />;
  }

  // The chart yields the touch on request, so a vertical drag scrolls the page and clears the readout.
  return (
    <View
      accessible
      role="img"
      aria-label={describeChart(chart, context)}
      style={styles.frame}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectSample}
      onResponderMove={selectSample}
      onResponderTerminationRequest={() => true}
      onResponderTerminate={() => setSelectedTime(undefined)}
    >
      {right > left && (
        <View style={styles.content}>
          <Svg width={width} height={CHART_HEIGHT}>
            {layout.valueTicks.map((tick) => renderRule(tick.value, colors.border))}
            {selectedSample && (
              <Line
                x1={timeToX(selectedSample.time)}
                x2={timeToX(selectedSample.time)}
                y1={layout.top / 2}
                y2={bottom}
                stroke={colors.textSecondary}
              />
            )}
            {children({
              layout,
              activeSample: selectedSample ?? latestSample,
              strongColor: isStale ? MARKER_COLORS.unknown : colors.accent,
              mutedColor: isStale ? colors.border : colors.accentMuted,
            })}
            {reference && renderRule(reference.value, colors.textSecondary, '4 4')}
          </Svg>
          <ChartLabels layout={layout} period={period} timeUnit={timeUnit} reference={reference} />
          {selectedSample && (
            <ChartReadout
              position={timeToX(selectedSample.time) / width}
              text={joinDetails([
                formatSampleTime(selectedSample.time, timeUnit, context),
                isMeasured(selectedSample) ? formatValue(selectedSample.value) : context.t('charts.noData'),
              ])}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: CHART_HEIGHT },
  // Keeps `locationX` relative to the frame instead of the touched child.
  content: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  empty: { height: CHART_HEIGHT, justifyContent: 'center' },
});
