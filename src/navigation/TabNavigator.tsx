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
  // Android's Back returns to the first route, which must therefore be the current mode's first tab.
  const firstTabName = MODE_TABS[useTheme().mode][0].name;
  const orderedTabs = { [firstTabName]: SCREEN_GROUPS.tabs[firstTabName], ...SCREEN_GROUPS.tabs };
  return (
    <>
      <Tab.Navigator
        backBehavior="firstRoute"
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
        {Object.entries(orderedTabs).map(([name, component]) => (
          <Tab.Screen key={name} name={name} component={component as ComponentType} />
        ))}
      </Tab.Navigator>
      <ReminderHost />
    </>
  );
}
