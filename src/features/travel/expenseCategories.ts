import { faBed } from '@fortawesome/free-solid-svg-icons/faBed';
import { faGasPump } from '@fortawesome/free-solid-svg-icons/faGasPump';
import { faReceipt } from '@fortawesome/free-solid-svg-icons/faReceipt';
import { faTicket } from '@fortawesome/free-solid-svg-icons/faTicket';
import { faUtensils } from '@fortawesome/free-solid-svg-icons/faUtensils';
import { faWrench } from '@fortawesome/free-solid-svg-icons/faWrench';
import { DEFAULT_CATEGORY } from '../../../domain/money/rows';
import { STAY_CATEGORY } from '../../../domain/travel/rows';
import type { IconDefinition } from '../../components';

/** A transaction stores its category as free text. These are the ones that a trip suggests. */
export const EXPENSE_CATEGORY_ICONS = new Map<string, IconDefinition>([
  ['Fuel', faGasPump],
  ['Food', faUtensils],
  ['Activities', faTicket],
  ['Repairs', faWrench],
  [STAY_CATEGORY, faBed],
  [DEFAULT_CATEGORY, faReceipt],
]);

export function getExpenseIcon(category: string): IconDefinition {
  return EXPENSE_CATEGORY_ICONS.get(category) ?? faReceipt;
}
