import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { BottomSheet, CardRow } from '../../components/ui';
import { getMarkerIcon, MARKER_ICON_RANK, type MapItem } from './mapItem';

interface CoLocatedSheetProps<T extends MapItem> {
  isVisible: boolean;
  items: readonly T[];
  renderRow: (item: T) => ReactElement | null;
  onClose: () => void;
}

/** Lists, worst first, the members of a cluster that no zoom can split. */
export function CoLocatedSheet<T extends MapItem>({
  isVisible,
  items,
  renderRow,
  onClose,
}: CoLocatedSheetProps<T>): ReactElement {
  const { t } = useTranslation();
  const sortedItems = [...items].sort(
    (first, second) => MARKER_ICON_RANK[getMarkerIcon(first)] - MARKER_ICON_RANK[getMarkerIcon(second)],
  );
  return (
    <BottomSheet isVisible={isVisible} title={t('map.coLocated', { count: items.length })} onClose={onClose}>
      <FlatList
        data={sortedItems}
        keyExtractor={(item) => item.id}
        renderItem={({ item, index }) => (
          <CardRow isFirst={index === 0} isLast={index === items.length - 1}>
            {renderRow(item)}
          </CardRow>
        )}
      />
    </BottomSheet>
  );
}
