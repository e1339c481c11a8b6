export { SETTINGS_STORAGE_KEY, type DeviceSettings, type InitialWorkspace } from './device-settings';
export { SCREEN_SIZES } from './screen-sizes';
export { fetchServerInfo, type ServerInfo } from './server-info';
export type { SampleSopIds } from './test-controls';
