import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Camera } from '../../services/api/types';
import { CameraTile } from './CameraTile';
import { PICTURE_SIZES, TileGrid } from './TileGrid';
import type { CameraListStatus } from './useCameraPlayback';

interface SiteCameraGridProps extends CameraListStatus {
  cameras: readonly Camera[];
}

export function SiteCameraGrid({ cameras, ...listStatus }: SiteCameraGridProps): ReactElement | null {
  const navigation = useNavigation();
  if (cameras.length === 0) return null;

  const columnCount = cameras.length === 1 ? 1 : 2;
  return (
    <TileGrid columnCount={columnCount}>
      {cameras.map((camera) => (
        <CameraTile
          key={camera.id}
          camera={camera}
          listStatus={listStatus}
          size={PICTURE_SIZES[columnCount]}
          showsSite={false}
          onPress={(cameraId) => navigation.navigate('CameraFullScreen', { cameraId, siteId: camera.siteId })}
        />
      ))}
    </TileGrid>
  );
}
