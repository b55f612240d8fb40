import type {DeviceSettings} from './types';

export const deviceSettings: DeviceSettings = {
  volume: () => null,
  isBatteryLimited: () => null,
  async askToLiftBatteryLimit() {},
};
