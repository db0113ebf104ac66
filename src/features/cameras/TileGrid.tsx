import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import type { PictureSize } from './CameraStatusOverlay';

export type ColumnCount = 1 | 2 | 3;

export const PICTURE_SIZES: Record<ColumnCount, PictureSize> = { 1: 'large', 2: 'medium', 3: 'small' };

interface TileGridProps {
  columnCount: ColumnCount;
  /** One keyed element per cell. */
  children: ReactNode;
}

/** The cells wrap in one container, so a tile keeps its player when it moves to another row. */
export function TileGrid({ columnCount, children }: TileGridProps): ReactElement {
  return (
    <View style={styles.grid}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={[styles.cell, cellWidths[columnCount]]}>
            {child}
          </View>
        ))}
    </View>
  );
}

const cellWidths = StyleSheet.create({ 1: { width: '100%' }, 2: { width: '50%' }, 3: { width: '33.33%' } });

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
});
