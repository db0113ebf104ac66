import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useIsMotionReduced } from '../../hooks/useIsMotionReduced';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

/** How much of the row stays visible before the selected chip. */
const SCROLL_LEAD = 140;

export interface ChoiceProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** The accessible name of the group. */
  label: string;
}

interface FilterChipsProps<Value> extends ChoiceProps<Value> {
  /** Set when the parent has no gutter for the row to extend into. */
  hasGutter?: boolean;
}

/** A single choice, as one row of chips that scrolls from edge to edge of the screen. */
export function FilterChips<Value>({
  options,
  value,
  onChange,
  label,
  hasGutter = false,
}: FilterChipsProps<Value>): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useIsMotionReduced();
  const scrollViewRef = useRef<ScrollView>(null);
  const [chipOffsets, setChipOffsets] = useState<Record<string, number>>({});
  const selectedOffset = chipOffsets[String(value)];

  useEffect(() => {
    if (selectedOffset === undefined) return;
    const x = Math.max(0, selectedOffset - SCROLL_LEAD);
    scrollViewRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [selectedOffset, isMotionReduced]);

  return (
    <View role="radiogroup" aria-label={label} style={!hasGutter && styles.fullWidth}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.row}
      >
        {options.map((option) => {
          const key = String(option.value);
          const isSelected = option.value === value;
          return (
            <Touchable
              key={key}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              onLayout={({ nativeEvent: { layout } }) => setChipOffsets((offsets) => ({ ...offsets, [key]: layout.x }))}
              style={styles.target}
            >
              <View style={[styles.chip, isSelected && styles.selectedChip]}>
                <Typography variant={isSelected ? 'labelStrong' : 'label'} color={isSelected ? 'page' : 'text'}>
                  {option.label}
                </Typography>
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fullWidth: { marginHorizontal: -spacing.gutter },
  row: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedChip: { borderColor: colors.text, backgroundColor: colors.text },
}));
