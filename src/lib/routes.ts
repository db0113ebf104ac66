import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { Layer, SystemType } from '../services/api/types';

/** The first four tabs exist in public mode and the others in staff mode. */
export type TabParamList = {
  PublicHome: undefined;
  LayerMap:
    { layer?: Layer; roadNo?: string; provinceCode?: string; pointId?: string; view?: 'map' | 'list' } | undefined;
  NearMe: undefined;
  Search: undefined;
  StaffHome: undefined;
  Systems: undefined;
  CameraWall: undefined;
  InstallationMap: undefined;
  Alerts: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  PointDetail: { pointId: string };
  Road: { roadNo: string };
  Province: { provinceCode: string };
  Settings: undefined;
  Privacy: undefined;
  SignIn: undefined;
  SiteList: { systemType?: SystemType } | undefined;
  SiteDetail: { siteId: string };
  OfflineCameras: undefined;
  CameraFullScreen: { cameraId: string; road?: string; siteId?: string };
};

type RouteParamList = StackParamList & TabParamList;

export type RouteOf<Name extends keyof RouteParamList> = RouteProp<RouteParamList, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation reads its route types by declaration merging.
    interface RootParamList extends StackParamList {}
  }
}
