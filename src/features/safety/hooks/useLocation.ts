import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useServices } from '../../../services/ServicesContext';
import { trackLocation, type LocationState } from '../trackLocation';

const AGE_REFRESH_INTERVAL_MS = 5_000;

/** Tracks the position while the screen is in front. `now` advances, so that a fix visibly ages. */
export function useLocation(): { location: LocationState; now: Date } {
  const services = useServices();
  const [location, setLocation] = useState<LocationState>({ status: 'searching' });
  const [now, setNow] = useState(services.clock.getNow);

  useFocusEffect(
    useCallback(() => {
      const refreshNow = (): void => setNow(services.clock.getNow());
      const timer = setInterval(refreshNow, AGE_REFRESH_INTERVAL_MS);
      const stopTracking = trackLocation(services, state => {
        setLocation(state);
        refreshNow();
      });
      return () => {
        clearInterval(timer);
        stopTracking();
      };
    }, [services]),
  );

  return { location, now };
}
