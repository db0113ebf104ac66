import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './src/app/App';
import { readAppConfig } from './src/app/readAppConfig';
import { phoneAdapters } from './src/services/device/phone';

const config = readAppConfig();

void SplashScreen.preventAutoHideAsync();
registerRootComponent(() => createElement(App, { config, device: phoneAdapters }));
