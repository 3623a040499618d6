import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { ReminderHost } from '../features/reminders';
import { ThemeContext, THEMES, useTheme } from '../theme';
import { MODE_TABS, ModeTabBar } from './ModeTabBar';
import { SCREEN_GROUPS } from './routes';
import { SignedInChrome } from './ScreenChromeProviders';

const Tab = createBottomTabNavigator();

/** A tab of one mode keeps that mode's theme, so that switching modes does not render it again. */
function TabLayout({
  routeName,
  children,
}: {
  routeName: string;
  children: ReactNode;
}): ReactElement {
  const { scheme, mode } = useTheme();
  const otherMode = mode === 'home' ? 'travel' : 'home';
  const isInCurrentMode = MODE_TABS[mode].some(tab => tab.name === routeName);
  return (
    <ThemeContext value={THEMES[scheme][isInCurrentMode ? mode : otherMode]}>
      <SignedInChrome routeName={routeName} isTab>
        {children}
      </SignedInChrome>
    </ThemeContext>
  );
}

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
          <TabLayout routeName={route.name}>{children}</TabLayout>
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
