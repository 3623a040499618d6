import type { Actor } from '../../../../domain/core/mutation';
import type { Table } from '../../../../domain/core/tables';
import { useActor, useTable, useToday } from '../../../sync/hooks';

export interface MoneyViewer extends Pick<Actor, 'personId' | 'role'> {
  /** Includes removed persons, who keep their balances. */
  persons: Table<'persons'>;
  today: string;
}

export function useMoneyViewer(): MoneyViewer {
  const { personId, role } = useActor();
  return { personId, role, persons: useTable('persons'), today: useToday() };
}
