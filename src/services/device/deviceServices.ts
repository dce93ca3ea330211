import { Platform } from 'react-native';
import { bundledCatalogue } from '../bundledCatalogue';
import type { Services } from '../services';
import { AndroidDatePicker } from './AndroidDatePicker';
import { createDeviceConnectivity } from './deviceConnectivity';
import { deviceLinks } from './deviceLinks';
import { createDeviceNotifier } from './deviceNotifier';
import { deviceSharing } from './deviceSharing';
import { createDeviceStorage } from './deviceStorage';
import { IosDatePicker } from './IosDatePicker';

export function createDeviceServices(): Services {
  return {
    storage: createDeviceStorage(),
    catalogue: bundledCatalogue,
    notifier: createDeviceNotifier(),
    connectivity: createDeviceConnectivity(),
    links: deviceLinks,
    sharing: deviceSharing,
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
    clock: { now: () => new Date() },
  };
}
