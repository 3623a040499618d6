import type { ReactElement } from 'react';
import type { AvatarPerson } from '../ui/Avatar';
import { Chip, ChipGroup } from '../ui/Chip';
import { Section } from '../ui/Section';
import { FieldError } from './FieldError';

interface PersonPickerProps {
  label: string;
  persons: readonly AvatarPerson[];
  /** In order of selection. */
  selectedIds: readonly string[];
  isSingleChoice?: boolean;
  error?: string;
  onChange: (selectedIds: string[]) => void;
}

export function PersonPicker({
  label,
  persons,
  selectedIds,
  isSingleChoice = false,
  error,
  onChange,
}: PersonPickerProps): ReactElement {
  function togglePerson(personId: string): void {
    if (isSingleChoice) {
      onChange([personId]);
      return;
    }
    // An id without a chip, such as a removed person's, could otherwise never be deselected.
    const otherIds = selectedIds.filter(
      id => id !== personId && persons.some(person => person.id === id),
    );
    onChange(selectedIds.includes(personId) ? otherIds : [...otherIds, personId]);
  }

  return (
    <Section title={label}>
      <ChipGroup label={label}>
        {persons.map(person => (
          <Chip
            key={person.id}
            role={isSingleChoice ? 'radio' : 'checkbox'}
            label={person.displayName}
            person={person}
            isSelected={selectedIds.includes(person.id)}
            onPress={() => togglePerson(person.id)}
          />
        ))}
      </ChipGroup>
      <FieldError message={error} />
    </Section>
  );
}
