import Share from 'react-native-share';
import type { Sharing } from '../services/sharing';

export const deviceSharing: Sharing = {
  async shareContent({ title, message }) {
    await Share.open({ title, subject: title, message, failOnCancel: false });
  },
};
