import { Platform } from 'react-native';
import NativeGeolocation, { type GeoWatchOptions } from 'react-native-geolocation-service';
import { checkMultiple, PERMISSIONS, requestMultiple, RESULTS } from 'react-native-permissions';
import type { Geolocation } from '../services/geolocation';

// Android 12 ignores a request for the fine permission alone, and lets the user grant only the coarse one.
const LOCATION_PERMISSIONS =
  Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
    : [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION, PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION];

const WATCH_OPTIONS: GeoWatchOptions = {
  accuracy: { android: 'high', ios: 'best' },
  enableHighAccuracy: true,
  distanceFilter: 0,
  interval: 2_000,
  // Android's own LocationManager needs neither Google Play services nor a connection.
  forceLocationManager: true,
};

export const deviceGeolocation: Geolocation = {
  async hasPermission() {
    return Object.values(await checkMultiple(LOCATION_PERMISSIONS)).includes(RESULTS.GRANTED);
  },
  async requestPermission() {
    await requestMultiple(LOCATION_PERMISSIONS);
  },
  watchPosition(onFix, onDisabled) {
    const watchId = NativeGeolocation.watchPosition(
      ({ coords, timestamp }) =>
        onFix({
          latitude: coords.latitude,
          longitude: coords.longitude,
          accuracyMetres: coords.accuracy,
          measuredAt: new Date(timestamp).toISOString(),
        }),
      () => {
        // iOS keeps searching after an error, and reports disabled location as a missing permission.
        if (Platform.OS === 'android') {
          onDisabled();
        }
      },
      WATCH_OPTIONS,
    );
    return () => NativeGeolocation.clearWatch(watchId);
  },
};
