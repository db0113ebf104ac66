import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useStaffEvents } from '../hooks/staff/useStaffEvents';
import { useFloodSync } from '../hooks/usePoints';
import { useIsStaffMode } from '../hooks/useStores';
import type { TabParamList } from '../lib/routes';
import { AlertsScreen } from '../screens/AlertsScreen';
import { CameraWallScreen } from '../screens/CameraWallScreen';
import { InstallationMapScreen } from '../screens/InstallationMapScreen';
import { LayerMapScreen } from '../screens/LayerMapScreen';
import { NearMeScreen } from '../screens/NearMeScreen';
import { PublicHomeScreen } from '../screens/PublicHomeScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { StaffHomeScreen } from '../screens/StaffHomeScreen';
import { SystemsScreen } from '../screens/SystemsScreen';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

function StaffEventSubscription(): null {
  useStaffEvents();
  return null;
}

export function TabNavigator(): ReactElement {
  const isStaffMode = useIsStaffMode();
  useFloodSync();

  return (
    <>
      {isStaffMode && <StaffEventSubscription />}
      <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        {isStaffMode ? (
          <Tabs.Group>
            <Tabs.Screen name="StaffHome" component={StaffHomeScreen} />
            <Tabs.Screen name="Systems" component={SystemsScreen} />
            <Tabs.Screen name="CameraWall" component={CameraWallScreen} />
            <Tabs.Screen name="InstallationMap" component={InstallationMapScreen} />
            <Tabs.Screen name="Alerts" component={AlertsScreen} />
          </Tabs.Group>
        ) : (
          <Tabs.Group>
            <Tabs.Screen name="PublicHome" component={PublicHomeScreen} />
            <Tabs.Screen name="LayerMap" component={LayerMapScreen} />
            <Tabs.Screen name="NearMe" component={NearMeScreen} />
            <Tabs.Screen name="Search" component={SearchScreen} />
          </Tabs.Group>
        )}
      </Tabs.Navigator>
    </>
  );
}
