import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { createContext, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { createThemedStyles, floatingShadow, minHeight, radius, spacing } from '../../theme';
import { Banner } from '../ui/Banner';
import { Button, type Action } from '../ui/Button';
import { useScreenChrome } from './screenChrome';
import { ScreenFooter, useBottomInset } from './ScreenFooter';
import { TitleBar, TopBar } from './TopBar';

/** The padding with which scrolling content clears the floating button and the home indicator. */
export const BottomClearanceContext = createContext<number>(spacing.l);

interface ScreenProps {
  /** Shown beside Back when the screen is pushed. A tab shows a `PageTitle` in its content. */
  title: string;
  titleActions?: ReactNode;
  tabs?: ReactNode;
  /** An edit, so it is hidden while the household is read-only. */
  floatingAction?: Action;
  footer?: ReactNode;
  /** One `ScrollContent` or `CardList`. */
  children: ReactNode;
}

export function Screen({
  title,
  titleActions,
  tabs,
  floatingAction,
  footer,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { onBack, banners } = useScreenChrome();
  const { fontScale } = useWindowDimensions();
  const safeBottom = useBottomInset();
  const bottomMargin = spacing.l + (footer ? 0 : safeBottom);
  const visibleAction = useIsReadOnly() ? undefined : floatingAction;
  const bottomClearance =
    bottomMargin + (visibleAction ? minHeight.button * Math.max(1, fontScale) + spacing.l : 0);
  return (
    <View style={[styles.screen, { paddingTop: useSafeAreaInsets().top }]}>
      <TopBar />
      <View style={styles.divider} />
      {banners.map(banner => (
        <Banner key={banner.message} {...banner} variant="strip" />
      ))}
      {onBack && <TitleBar title={title}>{titleActions}</TitleBar>}
      {tabs}
      <View style={styles.content}>
        <BottomClearanceContext value={bottomClearance}>{children}</BottomClearanceContext>
        {visibleAction && (
          <Button
            icon={faPlus}
            {...visibleAction}
            style={[styles.floatingButton, { bottom: bottomMargin }]}
          />
        )}
      </View>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.card },
  divider: { height: 1, backgroundColor: colors.divider },
  content: { flex: 1, backgroundColor: colors.page },
  floatingButton: {
    position: 'absolute',
    right: spacing.l,
    maxWidth: '90%',
    borderRadius: radius.pill,
    boxShadow: floatingShadow,
  },
}));
