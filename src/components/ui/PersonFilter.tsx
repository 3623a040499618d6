import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AvatarPerson } from './Avatar';
import { Chip, ChipScroller } from './Chip';

interface PersonFilterProps {
  persons: readonly AvatarPerson[];
  /** `null` selects everyone. */
  selectedId: string | null;
  onSelect: (personId: string | null) => void;
}

export const PersonFilter = memo(function PersonFilter({
  persons,
  selectedId,
  onSelect,
}: PersonFilterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipScroller label={t('showFor')}>
      <Chip
        variant="filter"
        label={t('everyone')}
        isSelected={selectedId === null}
        onPress={() => onSelect(null)}
      />
      {persons.map(person => (
        <Chip
          key={person.id}
          variant="filter"
          label={person.displayName}
          person={person}
          isSelected={selectedId === person.id}
          onPress={() => onSelect(person.id)}
        />
      ))}
    </ChipScroller>
  );
});
