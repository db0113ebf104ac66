import type { ReactElement } from 'react';

import { Chip } from '../ui';
import { formatNumber } from '../../lib/format';

interface ToggleChipProps {
  label: string;
  count: number;
  isSelected: boolean;
  onChange: (isSelected: boolean) => void;
}

/** A filter that is on or off, with the number of rows that it keeps. */
export function ToggleChip({ label, count, isSelected, onChange }: ToggleChipProps): ReactElement {
  return (
    <Chip
      role="checkbox"
      aria-checked={isSelected}
      label={`${label} (${formatNumber(count)})`}
      isSelected={isSelected}
      onPress={() => onChange(!isSelected)}
    />
  );
}
