import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, spacing } from '../../theme';
import { useScreenChrome } from './screenChrome';

/** The part of the bottom safe area that the screen itself must clear. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useScreenChrome().hasTabBar ? 0 : bottom;
}

export function ScreenFooter(props: Pick<ViewProps, 'children' | 'onLayout'>): ReactElement {
  return (
    <View
      {...props}
      style={[useStyles().footer, { paddingBottom: spacing.m + useBottomInset() }]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    paddingHorizontal: spacing.l,
    paddingTop: spacing.m,
    gap: spacing.s,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
}));
