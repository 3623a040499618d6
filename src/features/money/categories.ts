import { faBasketShopping } from '@fortawesome/free-solid-svg-icons/faBasketShopping';
import { faBed } from '@fortawesome/free-solid-svg-icons/faBed';
import { faBolt } from '@fortawesome/free-solid-svg-icons/faBolt';
import { faBus } from '@fortawesome/free-solid-svg-icons/faBus';
import { faChild } from '@fortawesome/free-solid-svg-icons/faChild';
import { faGasPump } from '@fortawesome/free-solid-svg-icons/faGasPump';
import { faGift } from '@fortawesome/free-solid-svg-icons/faGift';
import { faHeartPulse } from '@fortawesome/free-solid-svg-icons/faHeartPulse';
import { faHouse } from '@fortawesome/free-solid-svg-icons/faHouse';
import { faMugHot } from '@fortawesome/free-solid-svg-icons/faMugHot';
import { faPalette } from '@fortawesome/free-solid-svg-icons/faPalette';
import { faPaw } from '@fortawesome/free-solid-svg-icons/faPaw';
import { faReceipt } from '@fortawesome/free-solid-svg-icons/faReceipt';
import { faShirt } from '@fortawesome/free-solid-svg-icons/faShirt';
import { faTicket } from '@fortawesome/free-solid-svg-icons/faTicket';
import { faUtensils } from '@fortawesome/free-solid-svg-icons/faUtensils';
import { faWrench } from '@fortawesome/free-solid-svg-icons/faWrench';
import { getCategoryKey } from '../../../domain/money/budgets';
import type { MoneyScope } from '../../../domain/money/rows';
import type { IconDefinition } from '../../components';

/** A transaction stores its category as free text. These are the ones that a new budget suggests. */
export const SUGGESTED_CATEGORIES: Record<MoneyScope, string[]> = {
  household: [
    'Groceries',
    'Bills',
    'Housing',
    'Fuel',
    'Eating out',
    'Health',
    'Kids',
    'Pets',
    'Activities',
  ],
  personal: ['Coffee', 'Eating out', 'Clothes', 'Hobbies', 'Gifts', 'Transport', 'Health'],
};

const CATEGORY_ICONS = new Map<string, IconDefinition>([
  ['accommodation', faBed],
  ['activities', faTicket],
  ['bills', faBolt],
  ['clothes', faShirt],
  ['coffee', faMugHot],
  ['eating out', faUtensils],
  ['food', faUtensils],
  ['fuel', faGasPump],
  ['gifts', faGift],
  ['groceries', faBasketShopping],
  ['health', faHeartPulse],
  ['hobbies', faPalette],
  ['housing', faHouse],
  ['kids', faChild],
  ['pets', faPaw],
  ['repairs', faWrench],
  ['transport', faBus],
]);

export function getCategoryIcon(category: string): IconDefinition {
  return CATEGORY_ICONS.get(getCategoryKey(category)) ?? faReceipt;
}
