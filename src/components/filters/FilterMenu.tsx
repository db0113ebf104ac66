import { useState, type ReactElement } from 'react';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';

import type { KeyCount } from '../../lib/countByKey';
import { formatNumber } from '../../lib/format';
import { MIN_TOUCH_SIZE, spacing, useTheme } from '../../theme';
import { Chip, BottomSheet, Icon, Touchable, Typography } from '../ui';

interface FilterMenuProps {
  title: string;
  /** Names the choice that removes the filter. */
  allLabel: string;
  options: readonly KeyCount[];
  /** Defaults to the key itself. */
  getLabel?: (key: string) => string;
  value: string | null;
  onChange: (value: string | null) => void;
}

/** A chip that opens a sheet of choices with their counts, for more choices than a row can hold. */
export function FilterMenu({
  title,
  allLabel,
  options,
  getLabel = (key) => key,
  value,
  onChange,
}: FilterMenuProps): ReactElement {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const totalCount = options.reduce((sum, option) => sum + option.count, 0);
  const toLabel = (key: string | null): string => (key === null ? allLabel : getLabel(key));

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function chooseOption(key: string | null): void {
    setIsOpen(false);
    onChange(key);
  }

  return (
    <>
      <Chip
        label={toLabel(value)}
        isSelected={value !== null}
        trailingIcon="chevron-down"
        aria-expanded={isOpen}
        onPress={openSheet}
      />
      <BottomSheet isVisible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label={title} style={styles.options}>
          <FlatList
            data={[{ key: null, count: totalCount }, ...options]}
            keyExtractor={({ key }) => key ?? ''}
            renderItem={({ item: { key, count } }) => (
              <Touchable
                role="radio"
                aria-checked={key === value}
                onPress={() => chooseOption(key)}
                style={styles.option}
              >
                <Icon
                  name={key === value ? 'radio-button-on' : 'radio-button-off'}
                  color={key === value ? colors.accent : colors.textSecondary}
                />
                <Typography style={styles.optionLabel}>{toLabel(key)}</Typography>
                <Typography variant="label" color="textSecondary">
                  {formatNumber(count)}
                </Typography>
              </Touchable>
            )}
          />
        </View>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  options: { flexShrink: 1 },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.sm,
  },
  optionLabel: { flex: 1 },
});
