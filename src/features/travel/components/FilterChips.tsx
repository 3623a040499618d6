import type { ReactElement } from 'react';
import { Chip, ChipScroller, type ListOption, type SelectionProps } from '../../../components';

interface FilterChipsProps<Value extends string> extends SelectionProps<Value> {
  label: string;
  options: readonly ListOption<Value>[];
}

/** Renders nothing when there is no choice to make. */
export function FilterChips<Value extends string>({
  label,
  options,
  value,
  onChange,
}: FilterChipsProps<Value>): ReactElement | null {
  if (options.length < 2) {
    return null;
  }
  return (
    <ChipScroller label={label}>
      {options.map(option => (
        <Chip
          key={option.value}
          variant="filter"
          label={option.label}
          icon={option.icon}
          person={option.person}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipScroller>
  );
}
