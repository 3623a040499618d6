import { useContext, type ReactElement, type ReactNode } from 'react';
import { spacing } from '../../theme';
import { KeyboardScrollView } from './KeyboardScrollView';
import { BottomClearanceContext } from './Screen';
import { usePullToRefresh } from './usePullToRefresh';

/** The content of a screen whose length is bounded. */
export function ScrollContent({ children }: { children: ReactNode }): ReactElement {
  const paddingBottom = useContext(BottomClearanceContext);
  return (
    <KeyboardScrollView
      refreshControl={usePullToRefresh()}
      contentContainerStyle={{ padding: spacing.l, gap: spacing.l, paddingBottom }}
    >
      {children}
    </KeyboardScrollView>
  );
}
