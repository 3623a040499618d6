import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { AppLifecycle } from '../services/appLifecycle';
import type { Clock } from '../services/clock';
import type { Connectivity } from '../services/connectivity';

export const deviceClock: Clock = {
  getNow: () => new Date(),
  getTimezone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
};

export const deviceAppLifecycle: AppLifecycle = {
  isForeground: () => AppState.currentState !== 'background',
  onChange(listener) {
    const subscription = AppState.addEventListener('change', state => {
      // iOS reports `inactive` while a system dialog covers the app.
      if (state !== 'inactive') {
        listener(state === 'active');
      }
    });
    return () => subscription.remove();
  },
};

// By default NetInfo polls a third party's server. The sync loop already tests our own.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const deviceConnectivity: Connectivity = {
  onChange: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
