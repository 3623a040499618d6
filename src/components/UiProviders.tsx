import { PortalProvider } from '@gorhom/portal';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ReadOnlyContext } from '../hooks/useIsReadOnly';
import { i18n } from '../i18n';
import { ThemeContext, type Theme } from '../theme';
import { ConfirmationHost } from './modals/confirmation';
import { useIsAnySheetOpen } from './modals/sheetState';
import { ToastHost } from './modals/toast';

export function UiProviders({
  theme,
  children,
}: {
  theme: Theme;
  children: ReactNode;
}): ReactElement {
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.card }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <ThemeContext value={theme}>
              <StatusBar barStyle={theme.scheme === 'dark' ? 'light-content' : 'dark-content'} />
              {children}
              <ConfirmationHost />
              <ToastHost />
            </ThemeContext>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Sheets render here, above `children`, which screen readers then skip. */
export function SheetHost({
  isReadOnly,
  children,
}: {
  isReadOnly: boolean;
  children: ReactNode;
}): ReactElement {
  return (
    <ReadOnlyContext value={isReadOnly}>
      <PortalProvider>
        {/* Fabric would flatten this view, and move every native screen whenever aria-hidden changes. */}
        <View collapsable={false} aria-hidden={useIsAnySheetOpen()} style={{ flex: 1 }}>
          {children}
        </View>
      </PortalProvider>
    </ReadOnlyContext>
  );
}
