import { createNativeServices, keepSplashScreenVisible } from './src/native';
import { registerApp } from './src/register-app';

keepSplashScreenVisible();
registerApp(createNativeServices);
