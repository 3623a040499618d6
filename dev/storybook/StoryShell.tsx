import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { createStore } from 'zustand';
import { ScreenChromeContext, type ScreenChrome } from '../../src/components';
import { SheetHost, UiProviders } from '../../src/components/UiProviders';
import { ModeTabBar } from '../../src/navigation/ModeTabBar';
import { listStatusBanners, type AppStatus } from '../../src/navigation/statusBanners';
import { ServicesContext } from '../../src/services/ServicesContext';
import { createQueryClient } from '../../src/sync/queryCache';
import { THEMES, type AppMode } from '../../src/theme';
import { INITIAL_DEVICE_STATE } from '../fakes/deviceState';
import { createFakeServices } from '../fakes/fakeServices';
import { ignoreEvent } from './fixtures';

/** A story's `parameters`. By default the screen is pushed, signed in and in Home mode. */
export interface StoryParameters extends AppStatus {
  mode?: AppMode;
  /** Shows the tab bar with this tab selected, and no Back. */
  tab?: string;
  isFirstScreen?: boolean;
  isSignedOut?: boolean;
  isRefreshing?: boolean;
  unreadCount?: number;
}

const Stack = createNativeStackNavigator();
const services = createFakeServices(createStore(() => INITIAL_DEVICE_STATE));
const queryClient = createQueryClient();

function buildChrome(parameters: StoryParameters): ScreenChrome {
  const { tab, isFirstScreen, isSignedOut, isRefreshing = false, unreadCount = 0 } = parameters;
  return {
    onBack: tab || isFirstScreen ? undefined : ignoreEvent,
    onSelectMode: isSignedOut ? undefined : ignoreEvent,
    onOpenInbox: isSignedOut ? undefined : ignoreEvent,
    onOpenSafety: ignoreEvent,
    onOpenHelp: ignoreEvent,
    unreadCount,
    isRefreshing,
    hasTabBar: tab !== undefined,
    banners: listStatusBanners(parameters, ignoreEvent),
  };
}

/** Surrounds a view with everything that the app does, except a session. */
export function StoryShell({
  children,
  ...parameters
}: StoryParameters & { children: ReactNode }): ReactElement {
  const theme = THEMES[useColorScheme() === 'dark' ? 'dark' : 'light'][parameters.mode ?? 'home'];
  const screen = (
    <View style={{ flex: 1, backgroundColor: theme.colors.page }}>
      <ScreenChromeContext value={buildChrome(parameters)}>{children}</ScreenChromeContext>
      {parameters.tab !== undefined && (
        <ModeTabBar selectedName={parameters.tab} onSelect={ignoreEvent} />
      )}
    </View>
  );
  return (
    <ServicesContext value={services}>
      <UiProviders theme={theme}>
        <QueryClientProvider client={queryClient}>
          <SheetHost isReadOnly={parameters.isReadOnly ?? false}>
            <NavigationContainer documentTitle={{ enabled: false }}>
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Story">{() => screen}</Stack.Screen>
              </Stack.Navigator>
            </NavigationContainer>
          </SheetHost>
        </QueryClientProvider>
      </UiProviders>
    </ServicesContext>
  );
}
