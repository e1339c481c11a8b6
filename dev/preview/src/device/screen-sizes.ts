import type { DeviceSettings } from './device-settings';

export const SCREEN_SIZES: Record<DeviceSettings['screenSize'], { width: number; height: number }> = {
  320: { width: 320, height: 568 },
  390: { width: 390, height: 844 },
  430: { width: 430, height: 932 },
  tablet: { width: 820, height: 1180 },
};
