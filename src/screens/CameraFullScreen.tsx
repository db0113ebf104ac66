import { StackActions, useFocusEffect, useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CardSkeleton,
  EmptyStateView,
  ResourceView,
  ScreenContainer,
  ScreenScrollView,
  TitleBar,
} from '../components/ui';
import { CameraViewer } from '../features/cameras/CameraViewer';
import { useCameras } from '../hooks/staff/useCameras';
import { useSiteDetail } from '../hooks/staff/useSiteDetail';
import type { Resource } from '../hooks/useResource';
import { useDevice } from '../hooks/useServices';
import type { RouteOf } from '../lib/routes';
import type { Camera } from '../services/api/types';
import { ThemeProvider } from '../theme';

export function CameraFullScreen(): ReactElement {
  const { road, siteId } = useRoute<RouteOf<'CameraFullScreen'>>().params;
  const { orientation, keepAwake } = useDevice();
  useFocusEffect(useCallback(() => orientation.allowRotation(), [orientation]));
  useFocusEffect(useCallback(() => keepAwake.acquireLock(), [keepAwake]));

  return (
    <ThemeProvider scheme="dark">
      {siteId === undefined ? <WallCameras road={road} /> : <SiteCameras siteId={siteId} />}
    </ThemeProvider>
  );
}

function WallCameras({ road }: { road?: string }): ReactElement {
  return <SelectedCamera resource={useCameras(road).matches} />;
}

function SiteCameras({ siteId }: { siteId: string }): ReactElement {
  const site = useSiteDetail(siteId);
  return <SelectedCamera resource={{ ...site, data: site.data?.cameras }} />;
}

function SelectedCamera({ resource }: { resource: Resource<Camera[]> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { params } = useRoute<RouteOf<'CameraFullScreen'>>();
  const [cameraId, setCameraId] = useState(params.cameraId);
  const camera = resource.data?.find(({ id }) => id === cameraId);

  if (resource.data && camera) {
    return (
      <CameraViewer
        camera={camera}
        cameras={resource.data}
        listStatus={resource}
        onSelectCamera={setCameraId}
        // Returns to the site when it is below this screen, and otherwise replaces this screen with it.
        onOpenSite={(siteId) => navigation.dispatch(StackActions.popTo('SiteDetail', { siteId }))}
      />
    );
  }
  return (
    <ScreenContainer>
      <TitleBar title={t('cameras.viewer.title')} onBack={navigation.goBack} />
      <ScreenScrollView>
        <ResourceView resource={resource} skeleton={<CardSkeleton height={200} />}>
          {() => (
            <EmptyStateView icon="videocam-off-outline" title={t('cameras.viewer.missing')}>
              <Button label={t('cameras.viewer.close')} variant="secondary" onPress={navigation.goBack} />
            </EmptyStateView>
          )}
        </ResourceView>
      </ScreenScrollView>
    </ScreenContainer>
  );
}
