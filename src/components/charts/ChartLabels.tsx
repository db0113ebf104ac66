import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useLanguage } from '../../hooks/useLanguage';
import { formatClockTime, formatDate } from '../../lib/time';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Typography } from '../ui';
import { MAX_LABEL_FONT_SCALE, type ChartLayout } from './layout';
import { listTimeTicks, type Interval } from './scales';
import type { ChartProps, TimeUnit } from './types';

const LABEL_HEIGHT = 24;

interface ChartLabelsProps {
  layout: ChartLayout;
  period: Interval;
  timeUnit: TimeUnit;
  reference: ChartProps['reference'];
}

/** Uses native text: react-native-svg places glyphs one by one, which detaches Thai marks. */
export function ChartLabels({ layout, period, timeUnit, reference }: ChartLabelsProps): ReactElement {
  const language = useLanguage();
  const styles = useStyles();
  const { left, right, bottom, timeLabelWidth, timeToX, valueToY } = layout;
  const maxTickCount = Math.max(2, Math.floor((right - left) / timeLabelWidth) + 1);

  return (
    <>
      {layout.valueTicks.map(({ value, label }) => (
        <AxisLabel key={value} text={label} style={{ top: valueToY(value) - LABEL_HEIGHT / 2 }} />
      ))}
      {listTimeTicks(period, timeUnit, maxTickCount).map((time) => (
        <AxisLabel
          key={time}
          text={timeUnit === 'day' ? formatDate(time, time, language) : formatClockTime(time)}
          style={[
            styles.timeLabel,
            { top: bottom + spacing.xs, left: timeToX(time) - timeLabelWidth / 2, width: timeLabelWidth },
          ]}
        />
      ))}
      {reference && (
        <AxisLabel
          text={reference.label}
          style={[styles.referenceLabel, { top: valueToY(reference.value) - LABEL_HEIGHT, left }]}
        />
      )}
    </>
  );
}

function AxisLabel({ text, style }: { text: string; style: StyleProp<ViewStyle> }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.label, style]}>
      <Typography
        variant="caption"
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {text}
      </Typography>
    </View>
  );
}

interface ChartReadoutProps {
  text: string;
  /** 0 aligns the readout with the chart's left edge, and 1 with its right edge. */
  position: number;
}

export function ChartReadout({ text, position }: ChartReadoutProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.readoutRow}>
      <View style={{ flexGrow: position }} />
      <View style={styles.readout}>
        <Typography variant="captionStrong" color="card" numberOfLines={1} maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
          {text}
        </Typography>
      </View>
      <View style={{ flexGrow: 1 - position }} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  label: { position: 'absolute', height: LABEL_HEIGHT, justifyContent: 'center' },
  timeLabel: { alignItems: 'center' },
  referenceLabel: { height: LABEL_HEIGHT - 2, backgroundColor: colors.card, paddingRight: spacing.xs },
  readoutRow: { position: 'absolute', top: 0, left: 0, right: 0, flexDirection: 'row' },
  readout: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.text,
  },
}));
