import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { useStore } from 'zustand';
import { SheetHost } from '../components/UiProviders';
import { HelpHost } from '../features/help';
import { useSessionManager } from '../session/sessionContexts';
import { useTimezoneReport } from '../session/useTimezoneReport';
import { useVisibleData } from '../sync/hooks';
import { useTheme } from '../theme';
import { SCREEN_GROUPS } from './routes';
import { SignedInChrome, SignedOutChrome } from './ScreenChromeProviders';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

interface StackNavigatorProps {
  groupName: Exclude<keyof typeof SCREEN_GROUPS, 'tabs'>;
  isReadOnly?: boolean;
}

function StackNavigator({ groupName, isReadOnly = false }: StackNavigatorProps): ReactElement {
  const { scheme } = useTheme();
  const Chrome = groupName === 'signedIn' ? SignedInChrome : SignedOutChrome;
  return (
    <SheetHost isReadOnly={isReadOnly}>
      <NavigationContainer
        key={groupName}
        theme={scheme === 'dark' ? DarkTheme : DefaultTheme}
        documentTitle={{ enabled: false }}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {groupName === 'signedIn' && <Stack.Screen name="Tabs" component={TabNavigator} />}
          <Stack.Group
            screenLayout={({ route, children }) => (
              <Chrome routeName={route.name}>{children}</Chrome>
            )}
          >
            {Object.entries(SCREEN_GROUPS[groupName]).map(([name, component]) => (
              <Stack.Screen key={name} name={name} component={component as ComponentType} />
            ))}
          </Stack.Group>
        </Stack.Navigator>
      </NavigationContainer>
      <HelpHost />
    </SheetHost>
  );
}

function HouseholdNavigator(): ReactElement {
  const subscriptionStatus = useVisibleData(data => data.actor?.subscriptionStatus);
  // Moving to another household closes every screen of the previous one.
  const householdId = useVisibleData(data => data.actor?.householdId);
  useTimezoneReport();
  if (subscriptionStatus === undefined) {
    return <StackNavigator groupName="firstSync" />;
  }
  if (subscriptionStatus === 'none') {
    return <StackNavigator groupName="unsubscribed" isReadOnly />;
  }
  return (
    <StackNavigator
      key={householdId}
      groupName="signedIn"
      isReadOnly={subscriptionStatus === 'expired'}
    />
  );
}

export function RootNavigator(): ReactElement | null {
  const status = useStore(useSessionManager().store, state => state.status);
  if (status === 'loading') {
    return null;
  }
  return status === 'signedIn' ? <HouseholdNavigator /> : <StackNavigator groupName={status} />;
}
