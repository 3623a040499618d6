import { Linking as NativeLinking, Platform } from 'react-native';
import type { Linking } from '../services/linking';

export const deviceLinking: Linking = {
  async dialNumber(phoneNumber) {
    const url = `tel:${phoneNumber.replace(/[^\d+]/g, '')}`;
    try {
      await NativeLinking.openURL(url);
    } catch (error) {
      // iOS asks before it dials, and can report Cancel as a failure.
      const wasCancelled = Platform.OS === 'ios' && (await NativeLinking.canOpenURL(url));
      if (!wasCancelled) {
        throw error;
      }
    }
  },
  async openUrl(url) {
    await NativeLinking.openURL(url);
  },
  openSettings: () => NativeLinking.openSettings(),
};
