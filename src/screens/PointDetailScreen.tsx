import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenContainer, TitleBar } from '../components/ui';
import { PointDetailBody } from '../features/detail/PointDetailBody';
import { ShareButton } from '../features/detail/ShareButton';
import { PinIconButton } from '../features/pins/PinButton';
import { formatPointLocation } from '../features/points/describePoint';
import { useLanguage } from '../hooks/useLanguage';
import { useProvinceName } from '../hooks/useOverview';
import { usePoint } from '../hooks/usePoint';
import { getLocalizedName } from '../lib/format';
import type { RouteOf } from '../lib/routes';
import type { Point } from '../services/api/types';

export function PointDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pointId } = useRoute<RouteOf<'PointDetail'>>().params;
  const resource = usePoint(pointId);
  return (
    <ScreenContainer>
      {resource.data ? (
        <PointTitleBar point={resource.data} onBack={navigation.goBack} />
      ) : (
        <TitleBar title={t('common.details')} onBack={navigation.goBack} />
      )}
      <PointDetailBody resource={resource} />
    </ScreenContainer>
  );
}

function PointTitleBar({ point, onBack }: { point: Point; onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const provinceName = useProvinceName(point.province);
  return (
    <TitleBar
      title={getLocalizedName(point, language)}
      subtitle={formatPointLocation(point, provinceName, t)}
      onBack={onBack}
    >
      <ShareButton point={point} />
      <PinIconButton point={point} />
    </TitleBar>
  );
}
