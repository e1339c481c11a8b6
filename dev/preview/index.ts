import '@expo/metro-runtime';

import { registerApp } from '@sop/mobile/register-app';

import { installLayoutObserver } from './src/device/layout-observer';
import { startDevice } from './src/device/start-device';

installLayoutObserver();

// The app calls createServices again to retry a failed start, but the database can be opened only once.
const services = startDevice();

registerApp(() => services);
