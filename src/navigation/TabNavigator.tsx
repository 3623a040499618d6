import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement } from 'react';
import { ReminderHost } from '../features/reminders';
import { useTheme } from '../theme';
import { MODE_TABS, ModeTabBar } from './ModeTabBar';
import { SCREEN_GROUPS } from './routes';
import { SignedInChrome } from './ScreenChromeProviders';

const Tab = createBottomTabNavigator();

/** Holds the tabs of both modes, so that each keeps its state. The bar shows the current mode's. */
export function TabNavigator(): ReactElement {
  return (
    <>
      <Tab.Navigator
        initialRouteName={MODE_TABS[useTheme().mode][0].name}
        backBehavior="none"
        screenOptions={{ headerShown: false, freezeOnBlur: true }}
        screenLayout={({ route, children }) => (
          <SignedInChrome routeName={route.name} isTab>
            {children}
          </SignedInChrome>
        )}
        tabBar={({ state, navigation }) => (
          <ModeTabBar
            selectedName={state.routes[state.index]?.name}
            onSelect={name => navigation.navigate(name)}
          />
        )}
      >
        {Object.entries(SCREEN_GROUPS.tabs).map(([name, component]) => (
          <Tab.Screen key={name} name={name} component={component as ComponentType} />
        ))}
      </Tab.Navigator>
      <ReminderHost />
    </>
  );
}
