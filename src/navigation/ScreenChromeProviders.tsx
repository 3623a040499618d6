import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { getLocalDate } from '../../domain/dates/zonedTime';
import { getGraceEnd } from '../../domain/subscription/status';
import { ScreenChromeContext, type ScreenChrome } from '../components';
import { openHelp } from '../features/help';
import { useHasUnreadRemovalNotice, useUnreadCount } from '../features/reminders';
import { formatShortDate } from '../i18n/format';
import { usePersonSession } from '../session/sessionContexts';
import { usePreferences } from '../store/preferences';
import { useActor, useHousehold, useSyncStatus, useToday, useVisibleData } from '../sync/hooks';
import { useFailedPhotos } from '../sync/photos/hooks';

import { MODE_TABS } from './ModeTabBar';
import { listStatusBanners, type AppStatus } from './statusBanners';
import type { Navigation } from './types';

interface ChromeProps {
  routeName: string;
  isTab?: boolean;
  children: ReactNode;
}

function useBaseChrome(routeName: string, isTab: boolean): ScreenChrome {
  const navigation = useNavigation<Navigation>();
  const [isPushed] = useState(() => !isTab && navigation.getState().routes.length > 1);
  return useMemo(
    () => ({
      onBack: isPushed ? () => navigation.goBack() : undefined,
      onOpenSafety: () => navigation.navigate('Safety'),
      onOpenHelp: () => openHelp(routeName),
      unreadCount: 0,
      isRefreshing: false,
      hasTabBar: isTab,
      banners: [],
    }),
    [navigation, routeName, isPushed, isTab],
  );
}

function useAppStatus(): AppStatus {
  const { role, subscriptionStatus, timezone } = useActor();
  const { subscriptionExpiresAt } = useHousehold();
  const { isOffline, errorCode } = useSyncStatus();
  const today = useToday();
  const graceEnd =
    subscriptionStatus === 'grace' && subscriptionExpiresAt
      ? getGraceEnd(subscriptionExpiresAt)
      : null;
  const graceEndText = graceEnd && formatShortDate(getLocalDate(graceEnd, timezone), today);
  const wasRemoved = useHasUnreadRemovalNotice();
  const failedEditCount =
    useVisibleData(data => data.failedEntries.length) + useFailedPhotos().length;
  return useMemo(
    () => ({
      isOffline,
      syncErrorCode: errorCode,
      wasRemoved,
      failedEditCount,
      isReadOnly: subscriptionStatus === 'expired',
      isOwner: role === 'owner',
      graceEndText,
    }),
    [isOffline, errorCode, wasRemoved, failedEditCount, subscriptionStatus, role, graceEndText],
  );
}

export function SignedOutChrome({ routeName, children }: ChromeProps): ReactElement {
  return (
    <ScreenChromeContext value={useBaseChrome(routeName, false)}>{children}</ScreenChromeContext>
  );
}

export function SignedInChrome({ routeName, isTab = false, children }: ChromeProps): ReactElement {
  const navigation = useNavigation<Navigation>();
  const { syncLoop } = usePersonSession();

  const baseChrome = useBaseChrome(routeName, isTab);
  const status = useAppStatus();
  const unreadCount = useUnreadCount();
  const { isRefreshing } = useSyncStatus();

  // Each navigation renders this for every mounted screen. A new value would render their lists too.
  const chrome = useMemo<ScreenChrome>(
    () => ({
      ...baseChrome,
      onSelectMode(mode) {
        usePreferences.setState({ mode });
        navigation.navigate('Tabs', { screen: MODE_TABS[mode][0].name }, { pop: true });
      },
      onOpenInbox: () => navigation.navigate('Inbox', undefined, { pop: true }),
      onRefresh: () => syncLoop.requestSync(),
      unreadCount,
      isRefreshing,
      banners: listStatusBanners(status, name => navigation.navigate(name)),
    }),
    [baseChrome, navigation, syncLoop, unreadCount, isRefreshing, status],
  );
  return <ScreenChromeContext value={chrome}>{children}</ScreenChromeContext>;
}
