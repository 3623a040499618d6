import { faBasketShopping } from '@fortawesome/free-solid-svg-icons/faBasketShopping';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Table } from '../../../../domain/core/tables';
import type { Person } from '../../../../domain/crew/rows';
import { groupPackingItems } from '../../../../domain/travel/packing';
import type { PackingItem } from '../../../../domain/travel/rows';
import { Avatar, ChecklistRow, Row, type CardSection } from '../../../components';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import type { PackingActions } from '../hooks/usePackingActions';
import { formatItemTitle } from '../describeTrip';
import { buildAddRow, type MixedRow } from './MixedRowList';

interface PackingItemRowProps {
  item: PackingItem;
  person: Person | undefined;
  actions: PackingActions;
}

/** Memoised, and given only props that keep their identity, so that a tick renders one row. */
const PackingItemRow = memo(function PackingItemRow({
  item,
  person,
  actions,
}: PackingItemRowProps): ReactElement {
  const { t } = useTranslation('travel');
  const isReadOnly = useIsReadOnly();
  const rowProps = {
    title: formatItemTitle(item.text, item.quantity),
    subtitle: person && t('packing.forPerson', { name: person.displayName }),
    badges: item.isPurchaseRequired
      ? [{ label: t('packing.toBuy'), tone: 'warning' as const, icon: faBasketShopping }]
      : [],
    trailing: person && <Avatar person={person} />,
  };
  const openItem = (): void => actions.onOpen(item.id);
  if (item.permanent) {
    return <Row {...rowProps} onPress={isReadOnly ? undefined : openItem} />;
  }
  return (
    <ChecklistRow
      {...rowProps}
      isChecked={item.packed}
      onCheckedChange={packed => actions.onPackedChange(item.id, packed)}
      onOpen={openItem}
    />
  );
});

interface PackingSectionOptions {
  persons: Table<'persons'>;
  actions: PackingActions;
  canAdd: boolean;
  isItemVisible: (item: PackingItem) => boolean;
  /** Receives all the items of a category, hidden ones included. */
  formatDetail: (items: PackingItem[]) => string;
}

export function buildPackingSections(
  allItems: readonly PackingItem[],
  { persons, actions, canAdd, isItemVisible, formatDetail }: PackingSectionOptions,
): CardSection<MixedRow>[] {
  return groupPackingItems(allItems).map(({ category, items }) => {
    const key = `packing/${category}`;
    const rows = items.filter(isItemVisible).map(item => {
      const person = item.personId === null ? undefined : persons.get(item.personId);
      return {
        key: item.id,
        element: <PackingItemRow item={item} person={person} actions={actions} />,
      };
    });
    return {
      key,
      title: category,
      detail: items.length > 0 ? formatDetail(items) : undefined,
      items: canAdd ? [...rows, buildAddRow(key, texts => actions.onAdd(category, texts))] : rows,
    };
  });
}
