import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useIsMotionReduced } from '../hooks/useIsMotionReduced';
import { useIsStaffMode } from '../hooks/useStores';
import type { StackParamList } from '../lib/routes';
import { CameraFullScreen } from '../screens/CameraFullScreen';
import { OfflineCamerasScreen } from '../screens/OfflineCamerasScreen';
import { PointDetailScreen } from '../screens/PointDetailScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { ProvinceScreen } from '../screens/ProvinceScreen';
import { RoadScreen } from '../screens/RoadScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { SiteDetailScreen } from '../screens/SiteDetailScreen';
import { SiteListScreen } from '../screens/SiteListScreen';
import { useTheme } from '../theme';
import { linking } from './linking';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme();
  return useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    const { accent: primary, page: background, card, text, border } = colors;
    return { ...baseTheme, colors: { ...baseTheme.colors, primary, background, card, text, border } };
  }, [scheme, colors]);
}

export function RootNavigator(): ReactElement {
  const isStaffMode = useIsStaffMode();
  const animation = useIsMotionReduced() ? 'none' : 'default';

  return (
    <NavigationContainer theme={useNavigationTheme()} linking={linking} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation }}
        screenListeners={{ blur: () => Keyboard.dismiss() }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="PointDetail" component={PointDetailScreen} />
        <Stack.Screen name="Road" component={RoadScreen} />
        <Stack.Screen name="Province" component={ProvinceScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        {isStaffMode && (
          <Stack.Group>
            <Stack.Screen name="SiteList" component={SiteListScreen} />
            <Stack.Screen name="SiteDetail" component={SiteDetailScreen} />
            <Stack.Screen name="OfflineCameras" component={OfflineCamerasScreen} />
            <Stack.Screen name="CameraFullScreen" component={CameraFullScreen} />
          </Stack.Group>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
