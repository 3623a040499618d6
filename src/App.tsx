import { useEffect, useState, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { showErrorToast } from './components';
import { UiProviders } from './components/UiProviders';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/services';
import { ServicesContext } from './services/ServicesContext';
import type { SessionManager } from './session/SessionManager';
import { SessionProvider } from './session/SessionProvider';
import { loadPreferences, persistPreferences, usePreferences } from './store/preferences';
import { THEMES } from './theme';

interface AppProps {
  services: Services;
  sessionManager: SessionManager;
}

export function App({ services, sessionManager }: AppProps): ReactElement | null {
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
        <SessionProvider sessionManager={sessionManager}>
          <RootNavigator />
        </SessionProvider>
      </UiProviders>
    </ServicesContext>
  );
}
