import { createContext, useContext } from 'react';
import type { AppMode } from '../../theme';
import type { BannerProps } from '../ui/Banner';

/** What surrounds every screen. The navigator supplies it, so that views need no session. */
export interface ScreenChrome {
  /** Absent on the first screen of a stack. */
  onBack?: () => void;
  /** Absent while signed out. */
  onSelectMode?: (mode: AppMode) => void;
  onOpenSafety?: () => void;
  onOpenInbox?: () => void;
  onOpenHelp: () => void;
  onRefresh?: () => Promise<void>;
  unreadCount: number;
  isRefreshing: boolean;
  /** The tab bar already clears the bottom inset. */
  hasTabBar: boolean;
  banners: BannerProps[];
}

export const ScreenChromeContext = createContext<ScreenChrome | null>(null);

export function useScreenChrome(): ScreenChrome {
  const chrome = useContext(ScreenChromeContext);
  if (chrome === null) {
    throw new Error('useScreenChrome requires a ScreenChromeContext provider');
  }
  return chrome;
}
