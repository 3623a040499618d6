import { faBasketShopping } from '@fortawesome/free-solid-svg-icons/faBasketShopping';
import { faCalendarDays } from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import { faClipboardCheck } from '@fortawesome/free-solid-svg-icons/faClipboardCheck';
import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { faFolderOpen } from '@fortawesome/free-solid-svg-icons/faFolderOpen';
import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';
import { faRoute } from '@fortawesome/free-solid-svg-icons/faRoute';
import { faSuitcase } from '@fortawesome/free-solid-svg-icons/faSuitcase';
import { faWallet } from '@fortawesome/free-solid-svg-icons/faWallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabBar } from '../components';
import { useTheme } from '../theme';

const MORE_TAB = { name: 'More', icon: faEllipsis } as const;

export const MODE_TABS = {
  home: [
    { name: 'Week', icon: faListCheck },
    { name: 'Calendar', icon: faCalendarDays },
    { name: 'Money', icon: faWallet },
    { name: 'Records', icon: faFolderOpen },
    MORE_TAB,
  ],
  travel: [
    { name: 'Trips', icon: faRoute },
    { name: 'Packing', icon: faSuitcase },
    { name: 'BuyList', icon: faBasketShopping },
    { name: 'Checks', icon: faClipboardCheck },
    MORE_TAB,
  ],
} as const;

interface ModeTabBarProps {
  selectedName: string | undefined;
  onSelect: (name: string) => void;
}

export function ModeTabBar(props: ModeTabBarProps): ReactElement {
  const { t } = useTranslation();
  const tabs = MODE_TABS[useTheme().mode].map(tab => ({ ...tab, label: t(`tabs.${tab.name}`) }));
  return <TabBar tabs={tabs} {...props} />;
}
