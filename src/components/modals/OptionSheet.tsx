import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import type { ReactElement } from 'react';
import { Avatar, type AvatarPerson } from '../ui/Avatar';
import { RowGroup } from '../ui/Card';
import { Icon, type IconDefinition } from '../ui/Icon';
import { Row } from '../ui/Row';
import type { SelectOption } from '../ui/selection';
import { FlatTouchable } from '../ui/Touchable';
import { Sheet } from './Sheet';

export interface ListOption<Value extends string> extends SelectOption<Value> {
  description?: string;
  icon?: IconDefinition;
  person?: AvatarPerson;
}

interface OptionListProps<Value extends string> {
  options: readonly ListOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A card of radio rows. */
export function OptionList<Value extends string>({
  options,
  value,
  onChange,
}: OptionListProps<Value>): ReactElement {
  return (
    <RowGroup>
      {options.map(option => (
        <FlatTouchable
          key={option.value}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          accessibilityHint={option.description}
          onPress={() => onChange(option.value)}
        >
          <Row
            title={option.label}
            titleColor={option.value === value ? 'primary' : 'text'}
            subtitle={option.description}
            icon={option.icon}
            leading={option.person && <Avatar person={option.person} />}
            trailing={option.value === value && <Icon icon={faCheck} color="primary" />}
          />
        </FlatTouchable>
      ))}
    </RowGroup>
  );
}

interface OptionSheetProps<Value extends string> extends OptionListProps<Value> {
  isOpen: boolean;
  title: string;
  onClose: () => void;
}

/** Closes when an option is chosen. */
export function OptionSheet<Value extends string>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  function chooseOption(chosenValue: Value): void {
    sheetProps.onClose();
    onChange(chosenValue);
  }
  return (
    <Sheet {...sheetProps}>
      <OptionList options={options} value={value} onChange={chooseOption} />
    </Sheet>
  );
}
