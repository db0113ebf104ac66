import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListItem, StatusBadge } from '../../components/ui';
import type { Tone } from '../../theme';
import type { RoadCameraCount } from './cameraList';

interface RoadCameraRowProps {
  road: RoadCameraCount;
  onlineTone: Tone;
  onPress: (roadNo: string) => void;
}

export function RoadCameraRow({ road, onlineTone, onPress }: RoadCameraRowProps): ReactElement {
  const { t } = useTranslation();
  const badge =
    road.offlineCount > 0 ? (
      <StatusBadge tone="critical" label={t('cameras.wall.offlineCount', { count: road.offlineCount })} />
    ) : (
      <StatusBadge tone={onlineTone} label={t('cameras.wall.allOnline')} />
    );
  return (
    <ListItem
      icon="videocam"
      title={road.roadNo}
      subtitle={t('cameras.wall.cameraCount', { count: road.cameraCount })}
      trailing={badge}
      onPress={() => onPress(road.roadNo)}
    />
  );
}
