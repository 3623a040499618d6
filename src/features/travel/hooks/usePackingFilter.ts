import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Table } from '../../../../domain/core/tables';
import type { PackingItem } from '../../../../domain/travel/rows';
import type { ListOption, SelectionProps } from '../../../components';

interface PackingFilterOption extends ListOption<string> {
  matchesItem: (item: PackingItem) => boolean;
}

interface PackingFilter extends SelectionProps<string> {
  isActive: boolean;
  matchesItem: (item: PackingItem) => boolean;
}

/** Narrows a trip's packing list to what is unpacked, or to one person's items. */
export function usePackingFilter(
  items: readonly PackingItem[],
  persons: Table<'persons'>,
): PackingFilter {
  const { t } = useTranslation('travel');
  const [selectedValue, setSelectedValue] = useState('all');
  const allOption: PackingFilterOption = {
    value: 'all',
    label: t('packing.all'),
    matchesItem: () => true,
  };
  const personOptions = [...persons.values()]
    .filter(person => items.some(item => item.personId === person.id))
    .sort((left, right) => left.colorIndex - right.colorIndex)
    .map((person): PackingFilterOption => ({
      value: person.id,
      label: person.displayName,
      person,
      matchesItem: item => item.personId === person.id,
    }));
  const options: PackingFilterOption[] = [
    allOption,
    { value: 'unpacked', label: t('packing.unpacked'), matchesItem: item => !item.packed },
    ...personOptions,
  ];
  const { value, matchesItem } =
    options.find(option => option.value === selectedValue) ?? allOption;
  return {
    options,
    value,
    onChange: setSelectedValue,
    isActive: value !== allOption.value,
    matchesItem,
  };
}
