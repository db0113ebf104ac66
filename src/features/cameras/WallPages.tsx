import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, SkeletonGroup, SkeletonLoader, Typography } from '../../components/ui';
import type { Camera } from '../../services/api/types';
import { createThemedStyles, radii, spacing } from '../../theme';
import { getPageRange } from './cameraList';
import { CameraTile, PICTURE_ASPECT_RATIO } from './CameraTile';
import { PICTURE_SIZES, TileGrid, type ColumnCount } from './TileGrid';
import type { CameraListStatus } from './useCameraPlayback';
import type { WallSize } from './WallSizeControl';

const COLUMN_COUNTS: Record<WallSize, ColumnCount> = { 4: 2, 9: 3 };

interface WallPagesProps {
  cameras: readonly Camera[];
  listStatus: CameraListStatus;
  wallSize: WallSize;
  /** The wall returns to its first page when this changes. */
  searchText: string;
  onOpenCamera: (cameraId: string) => void;
}

/** One page of tiles above the paging controls. */
export function WallPages({ cameras, listStatus, wallSize, searchText, onOpenCamera }: WallPagesProps): ReactElement {
  const { t } = useTranslation();
  const [position, setPosition] = useState({ searchText, index: 0 });
  if (position.searchText !== searchText) setPosition({ searchText, index: 0 });

  const { startIndex, endIndex } = getPageRange(position.index, wallSize, cameras.length);
  const columnCount = COLUMN_COUNTS[wallSize];
  const rangeValues = { first: startIndex + 1, last: endIndex, total: cameras.length };

  return (
    <View style={styles.pages}>
      {cameras.length > wallSize && (
        <View style={styles.pager}>
          <Typography variant="label" color="textSecondary" aria-live="polite" style={styles.range}>
            {endIndex - startIndex === 1
              ? t('cameras.position', { index: endIndex, total: cameras.length })
              : t('cameras.wall.range', rangeValues)}
          </Typography>
          <IconButton
            icon="chevron-back"
            label={t('cameras.wall.previousPage')}
            isDisabled={startIndex === 0}
            onPress={() => setPosition({ searchText, index: startIndex - wallSize })}
          />
          <IconButton
            icon="chevron-forward"
            label={t('cameras.wall.nextPage')}
            isDisabled={endIndex === cameras.length}
            onPress={() => setPosition({ searchText, index: endIndex })}
          />
        </View>
      )}
      <TileGrid columnCount={columnCount}>
        {cameras.slice(startIndex, endIndex).map((camera) => (
          <CameraTile
            key={camera.id}
            camera={camera}
            listStatus={listStatus}
            size={PICTURE_SIZES[columnCount]}
            showsSite
            onPress={onOpenCamera}
          />
        ))}
      </TileGrid>
    </View>
  );
}

export function WallSkeleton({ wallSize }: { wallSize: WallSize }): ReactElement {
  const skeletonStyles = useSkeletonStyles();
  return (
    <SkeletonGroup>
      <View style={skeletonStyles.pager}>
        <SkeletonLoader width={80} height={14} />
      </View>
      <TileGrid columnCount={COLUMN_COUNTS[wallSize]}>
        {Array.from({ length: wallSize }, (_, index) => (
          <View key={index} style={skeletonStyles.tile}>
            <View style={skeletonStyles.picture} />
          </View>
        ))}
      </TileGrid>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  pages: { gap: spacing.xs },
  // Above the tiles, the buttons stay under the thumb when a page has fewer rows.
  pager: { flexDirection: 'row', alignItems: 'center', marginTop: -spacing.sm, marginRight: -spacing.md },
  range: { flex: 1 },
});

const useSkeletonStyles = createThemedStyles(({ colors }) => ({
  pager: { justifyContent: 'center', height: 44 },
  tile: {
    overflow: 'hidden',
    paddingBottom: 48,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  picture: { aspectRatio: PICTURE_ASPECT_RATIO, backgroundColor: colors.input },
}));
