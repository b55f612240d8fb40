import PushToTalk from '../../modules/push-to-talk';
import type {DeviceSettings} from './types';

export const deviceSettings: DeviceSettings = {
  volume: () => PushToTalk.volume(),
  isBatteryLimited: () => null,
  async askToLiftBatteryLimit() {},
};
