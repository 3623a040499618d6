import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabBar } from '../components';
import { useTheme } from '../theme';

const MORE_TAB = { name: 'More', icon: faEllipsis } as const;

export const MODE_TABS = {
  home: [{ name: 'Week', icon: faListCheck }, MORE_TAB],
  travel: [MORE_TAB],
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
