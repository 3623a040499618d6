import { Linking as NativeLinking } from 'react-native';
import type { Linking } from '../services/linking';

export const deviceLinking: Linking = {
  async dialNumber(phoneNumber) {
    await NativeLinking.openURL(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`);
  },
  async openUrl(url) {
    await NativeLinking.openURL(url);
  },
  openSettings: () => NativeLinking.openSettings(),
};
