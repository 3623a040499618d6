import { useContext, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { spacing } from '../../theme';

import { BottomClearanceContext } from './Screen';
import { usePullToRefresh } from './usePullToRefresh';

/** The content of a screen whose length is bounded. */
export function ScrollContent({ children }: { children: ReactNode }): ReactElement {
  const paddingBottom = useContext(BottomClearanceContext);
  return (
    <ScrollView
      refreshControl={usePullToRefresh()}
      contentContainerStyle={{ padding: spacing.l, gap: spacing.l, paddingBottom }}
    >
      {children}
    </ScrollView>
  );
}
