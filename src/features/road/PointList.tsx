import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { CardRow, IconLabel, ListSkeleton, ResourceFallback, useScrollProps } from '../../components/ui';
import type { Point } from '../../services/api/types';
import { spacing } from '../../theme';
import type { PartialPoints } from './usePointsWithFloods';

interface PointListProps {
  points: readonly Point[];
  /** The resource that `points` come from. */
  source: Pick<PartialPoints, 'isComplete' | 'failure' | 'refresh'>;
  header: ReactNode;
  /** Shown only when `source` is complete, so that missing data never reads as "nothing here". */
  emptyState: ReactElement;
  renderRow: (point: Point, index: number) => ReactElement;
  hasDividers?: boolean;
}

/** A virtualized card of points, which shows those that have arrived while others load or fail. */
export function PointList({
  points,
  source,
  header,
  emptyState,
  renderRow,
  hasDividers,
}: PointListProps): ReactElement {
  const { t } = useTranslation();
  const scrollProps = useScrollProps(source.refresh);
  const isPartial = points.length > 0 && !source.isComplete;
  return (
    <FlatList
      {...scrollProps}
      data={points}
      keyExtractor={(point) => point.id}
      renderItem={({ item, index }) => (
        <CardRow isFirst={index === 0} isLast={index === points.length - 1} hasDivider={hasDividers}>
          {renderRow(item, index)}
        </CardRow>
      )}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={source.isComplete ? emptyState : <ResourceFallback resource={source} />}
      ListFooterComponent={
        isPartial ? (
          <View style={styles.footer}>
            {source.failure ? (
              <IconLabel icon="cloud-offline-outline" text={t('road.partialList')} />
            ) : (
              <ListSkeleton rowCount={2} />
            )}
          </View>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  footer: { paddingTop: spacing.md },
});
