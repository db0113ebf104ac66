import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button, CardContainer, ListCard, SectionHeading, Typography } from '../../components/ui';
import { useDisplayContext } from '../../hooks/useDisplayContext';
import type { FaultyDevice } from '../../services/api/types';
import { OfflineCameraRow } from './FaultRows';
import { isJustOffline } from './faultRules';

const MAX_ROW_COUNT = 5;

export function JustOfflineSection({ devices }: { devices: readonly FaultyDevice[] }): ReactElement {
  const { t, now } = useDisplayContext();
  const navigation = useNavigation();
  const cameras = devices.filter((device) => isJustOffline(device, now));

  return (
    <>
      <SectionHeading title={t('staff.home.justOffline')} detail={t('staff.home.justOfflineWindow')} />
      {cameras.length === 0 ? (
        <CardContainer>
          <Typography variant="label" color="textSecondary">
            {t('staff.home.noneJustOffline')}
          </Typography>
        </CardContainer>
      ) : (
        <ListCard>
          {cameras.slice(0, MAX_ROW_COUNT).map((camera) => (
            <OfflineCameraRow key={camera.id} {...camera} />
          ))}
          {cameras.length > MAX_ROW_COUNT && (
            <Button
              variant="text"
              label={t('staff.home.seeAll', { count: cameras.length })}
              onPress={() => navigation.navigate('OfflineCameras')}
            />
          )}
        </ListCard>
      )}
    </>
  );
}
