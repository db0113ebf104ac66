import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { ListCard, ListItem, showToast } from '../../components/ui';
import { useLanguage } from '../../hooks/useLanguage';
import { useProvinceName } from '../../hooks/useOverview';
import { useRoad } from '../../hooks/useRoad';
import { useAppConfig } from '../../hooks/useServices';
import { useIsStaffMode } from '../../hooks/useStores';
import { getRoadName, joinDetails } from '../../lib/format';
import type { Point } from '../../services/api/types';

export function PointLinks({ point }: { point: Point }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hotline } = useAppConfig();
  const isStaffMode = useIsStaffMode();
  const provinceName = useProvinceName(point.province);
  const { id: pointId, layer, roadNo } = point;
  const language = useLanguage();
  const { data: road } = useRoad(roadNo);
  // Districts have no English names.
  const district = language === 'th' && point.district;

  function callHotline(number: string): void {
    Linking.openURL(`tel:${number.replace(/[^\d+]/g, '')}`).catch(() =>
      showToast({ tone: 'warning', message: t('points.links.callFailed', { number }) }),
    );
  }

  return (
    <ListCard>
      <ListItem
        icon="git-commit"
        title={t('points.links.road', { roadNo })}
        subtitle={(road && getRoadName(road, language)) ?? t('points.links.roadHint')}
        hasChevron
        onPress={() => navigation.navigate('Road', { roadNo })}
      />
      {!isStaffMode && (
        <ListItem
          icon="map"
          title={t('common.showOnMap')}
          subtitle={joinDetails([district, provinceName])}
          hasChevron
          onPress={() => navigation.navigate('Tabs', { screen: 'LayerMap', params: { layer, pointId } }, { pop: true })}
        />
      )}
      {hotline !== null && (
        <ListItem
          icon="call"
          title={t('points.links.hotline')}
          subtitle={t('points.links.hotlineHint', { number: hotline })}
          hasChevron
          onPress={() => callHotline(hotline)}
        />
      )}
    </ListCard>
  );
}
