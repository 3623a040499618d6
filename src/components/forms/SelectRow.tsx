import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { OptionSheet, type ListOption } from '../modals/OptionSheet';
import type { IconDefinition } from '../ui/Icon';
import { Row } from '../ui/Row';
import { FieldError } from './FieldError';

interface SelectRowProps<Value extends string> {
  label: string;
  icon?: IconDefinition;
  options: readonly ListOption<Value>[];
  value: Value | null;
  placeholder?: string;
  error?: string;
  onChange: (value: Value) => void;
}

/** A row of a `RowGroup` that opens its options in a sheet. */
export function SelectRow<Value extends string>({
  label,
  icon,
  options,
  value,
  placeholder,
  error,
  onChange,
}: SelectRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);
  return (
    <View>
      <Row
        icon={icon}
        title={label}
        subtitle={selectedOption?.label ?? placeholder}
        onPress={() => setIsOpen(true)}
      />
      <FieldError message={error} isInRow />
      <OptionSheet
        isOpen={isOpen}
        title={label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
}
