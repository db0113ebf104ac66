import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import type { PictureSize } from './CameraStatusOverlay';

export type ColumnCount = 1 | 2 | 3;

export const PICTURE_SIZES: Record<ColumnCount, PictureSize> = { 1: 'large', 2: 'medium', 3: 'small' };

const CELL_WIDTHS = { 1: '100%', 2: '50%', 3: '33.33%' } as const;

interface TileGridProps {
  columnCount: ColumnCount;
  /** One keyed element per cell. */
  children: ReactNode;
}

/** The cells wrap in one container, so a tile keeps its player when it moves to another row. */
export function TileGrid({ columnCount, children }: TileGridProps): ReactElement {
  const halfGap = (columnCount === 3 ? spacing.xs : spacing.sm) / 2;
  return (
    <View style={[styles.grid, { margin: -halfGap }]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={{ width: CELL_WIDTHS[columnCount], padding: halfGap }}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
