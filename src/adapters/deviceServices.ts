import Clipboard from '@react-native-clipboard/clipboard';
import { Platform } from 'react-native';
import { trigger as triggerHapticFeedback } from 'react-native-haptic-feedback';
import { version } from '../../app.json';
import { createHttpClient } from '../api/httpClient';
import type { Services } from '../services/services';
import { activationCodeBilling } from './activationCodeBilling';
import { deviceBackgroundSync } from './deviceBackgroundSync';
import { DeviceDateTimePicker } from './DeviceDateTimePicker';
import { deviceFileStorage } from './deviceFileStorage';
import { deviceGeolocation } from './deviceGeolocation';
import { deviceImagePicker } from './deviceImagePicker';
import { deviceLinking } from './deviceLinking';
import { devicePush } from './devicePush';
import { deviceSharing } from './deviceSharing';
import { deviceAppLifecycle, deviceClock, deviceConnectivity } from './deviceState';
import { deviceKeyValueStorage, deviceSecureStorage } from './deviceStorage';

function getDeviceName(): string {
  if (Platform.OS === 'android') {
    return Platform.constants.Model;
  }
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}

export function createDeviceServices(apiUrl: string): Services {
  return {
    appLifecycle: deviceAppLifecycle,
    backgroundSync: deviceBackgroundSync,
    billing: activationCodeBilling,
    clipboard: { copyText: text => Clipboard.setString(text) },
    clock: deviceClock,
    connectivity: deviceConnectivity,
    DateTimePicker: DeviceDateTimePicker,
    deviceInfo: { name: getDeviceName(), appVersion: version },
    fileStorage: deviceFileStorage,
    geolocation: deviceGeolocation,
    haptics: { playConfirmation: () => triggerHapticFeedback('impactLight') },
    httpClient: createHttpClient(apiUrl),
    imagePicker: deviceImagePicker,
    keyValueStorage: deviceKeyValueStorage,
    linking: deviceLinking,
    push: devicePush,
    secureStorage: deviceSecureStorage,
    sharing: deviceSharing,
  };
}
