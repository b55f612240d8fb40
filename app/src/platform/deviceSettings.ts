import {channel} from './ios/channel';
import type {DeviceSettings} from './types';

export const deviceSettings: DeviceSettings = {
  volume: () => channel.volume(),
  isBatteryLimited: () => null,
  async askToLiftBatteryLimit() {},
};
