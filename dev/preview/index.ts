import '@expo/metro-runtime';

import { registerApp } from '@sop/mobile/register-app';

import { readSettings, subscribeToSetting } from './src/device/device-settings';
import { installFontScale } from './src/device/font-scale';
import { installLayoutObserver } from './src/device/layout-observer';
import { startDevice } from './src/device/start-device';

installLayoutObserver();
installFontScale(Number(readSettings().textSize) / 100);
subscribeToSetting('textSize', () => location.reload());

// The app calls createServices again to retry a failed start, but the database can be opened only once.
const services = startDevice();

registerApp(() => services);
