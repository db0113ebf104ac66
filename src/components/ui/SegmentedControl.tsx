import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import type { ChoiceProps } from './FilterChips';
import { Touchable } from './Touchable';
import { Typography } from './Typography';
import { useIsCompactLayout } from './useIsCompactLayout';
import { useIsTextLarge } from './useIsTextLarge';

/** A single choice among two or three options, all visible at once. */
export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  label,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const isTextLarge = useIsTextLarge();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, isTextLarge && styles.wrappingTrack]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, !isCompact && styles.equalWidth]}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Typography
                variant={isSelected ? 'labelStrong' : 'label'}
                color={isSelected ? 'page' : 'text'}
                align="center"
              >
                {option.label}
              </Typography>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { flexDirection: 'row', borderRadius: radii.card, backgroundColor: colors.input },
  wrappingTrack: { flexWrap: 'wrap' },
  equalWidth: { flexBasis: 0 },
  target: { flexGrow: 1, flexShrink: 1, minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, padding: spacing.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: radii.control,
  },
  selectedSegment: { backgroundColor: colors.text },
}));
