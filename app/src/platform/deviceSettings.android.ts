import RadioService from '../../modules/radio-service';
import type {DeviceSettings} from './types';

export const deviceSettings: DeviceSettings = {
  volume: () => RadioService.volume(),
  isBatteryLimited: () => RadioService.isBatteryLimited(),
  askToLiftBatteryLimit: () => RadioService.askToLiftBatteryLimit(),
};
