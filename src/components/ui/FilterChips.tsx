import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useIsMotionReduced } from '../../hooks/useIsMotionReduced';
import { spacing } from '../../theme';
import { Chip } from './Chip';

/** How much of the row stays visible before the selected chip. */
const SCROLL_LEAD = 140;

export interface ChoiceProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** The accessible name of the group. */
  label: string;
}

/** A single choice, as one row of chips that scrolls from edge to edge of the screen. */
export function FilterChips<Value>({ options, value, onChange, label }: ChoiceProps<Value>): ReactElement {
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
    <View role="radiogroup" aria-label={label} style={styles.fullWidth}>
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
            <Chip
              label={option.label}
              isSelected={isSelected}
              key={key}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              onLayout={({ nativeEvent: { layout } }) => setChipOffsets((offsets) => ({ ...offsets, [key]: layout.x }))}
            />
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -spacing.gutter },
  row: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
