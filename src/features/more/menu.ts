import { faBasketShopping } from '@fortawesome/free-solid-svg-icons/faBasketShopping';
import { faBed } from '@fortawesome/free-solid-svg-icons/faBed';
import { faCreditCard } from '@fortawesome/free-solid-svg-icons/faCreditCard';
import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { faFolderOpen } from '@fortawesome/free-solid-svg-icons/faFolderOpen';
import { faHeartPulse } from '@fortawesome/free-solid-svg-icons/faHeartPulse';
import { faKitMedical } from '@fortawesome/free-solid-svg-icons/faKitMedical';
import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faSeedling } from '@fortawesome/free-solid-svg-icons/faSeedling';
import { faSuitcaseRolling } from '@fortawesome/free-solid-svg-icons/faSuitcaseRolling';
import { faUsers } from '@fortawesome/free-solid-svg-icons/faUsers';
import { faWallet } from '@fortawesome/free-solid-svg-icons/faWallet';
import type { IconDefinition } from '../../components';
import type { AppMode, Tone } from '../../theme';
import type locale from './locales/en.json';

export type MenuRouteName = keyof typeof locale.rows;

interface MenuRow {
  routeName: MenuRouteName;
  icon: IconDefinition;
  tone?: Tone;
  isOwnerOnly?: boolean;
  /** Limits the row to one mode, because the other mode has a tab for it. */
  mode?: AppMode;
}

interface MenuGroup {
  name: keyof typeof locale.groups;
  rows: MenuRow[];
}

const MENU_GROUPS: MenuGroup[] = [
  {
    name: 'private',
    rows: [
      { routeName: 'Health', icon: faHeartPulse, tone: 'private' },
      { routeName: 'PrivateNotes', icon: faLock, tone: 'private' },
      { routeName: 'LifePlans', icon: faSeedling, tone: 'private' },
    ],
  },
  {
    name: 'planning',
    rows: [
      { routeName: 'AllTasks', icon: faListCheck },
      { routeName: 'Away', icon: faSuitcaseRolling },
      { routeName: 'RegularStays', icon: faBed },
      { routeName: 'BuyList', icon: faBasketShopping, mode: 'home' },
      { routeName: 'Money', icon: faWallet, mode: 'travel' },
      { routeName: 'Records', icon: faFolderOpen, mode: 'travel' },
    ],
  },
  { name: 'safety', rows: [{ routeName: 'Safety', icon: faKitMedical, tone: 'danger' }] },
  {
    name: 'household',
    rows: [
      { routeName: 'Crew', icon: faUsers, isOwnerOnly: true },
      { routeName: 'Paywall', icon: faCreditCard, isOwnerOnly: true },
      { routeName: 'Settings', icon: faGear },
    ],
  },
];

export function listMenuGroups(mode: AppMode, isOwner: boolean): MenuGroup[] {
  return MENU_GROUPS.map(group => ({
    ...group,
    rows: group.rows.filter(row => (isOwner || !row.isOwnerOnly) && (row.mode ?? mode) === mode),
  })).filter(group => group.rows.length > 0);
}
