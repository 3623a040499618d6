import { useEffect, useState, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { showErrorToast } from './components';
import { UiProviders } from './components/UiProviders';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/services';
import { ServicesContext } from './services/ServicesContext';
import { SessionProvider } from './session/SessionProvider';
import { loadPreferences, persistPreferences, usePreferences } from './store/preferences';
import { THEMES } from './theme';

export function App({ services }: { services: Services }): ReactElement | null {
  const { mode, colorScheme } = usePreferences();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [hasLoadedPreferences, setHasLoadedPreferences] = useState(false);

  useEffect(() => {
    loadPreferences(services.keyValueStorage)
      .catch(showErrorToast)
      .finally(() => setHasLoadedPreferences(true));
    return persistPreferences(services.keyValueStorage, showErrorToast);
  }, [services]);

  if (!hasLoadedPreferences) {
    return null;
  }
  return (
    <ServicesContext value={services}>
      <UiProviders theme={THEMES[colorScheme === 'system' ? systemScheme : colorScheme][mode]}>
        <SessionProvider>
          <RootNavigator />
        </SessionProvider>
      </UiProviders>
    </ServicesContext>
  );
}
