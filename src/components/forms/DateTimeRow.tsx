import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { formatLongDate, formatTime } from '../../i18n/format';
import { useServices } from '../../services/ServicesContext';
import type { IconDefinition } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { FieldError } from './FieldError';

interface CommonProps {
  label: string;
  icon?: IconDefinition;
  value: string | null;
  /** Shown while `value` is null. */
  placeholder?: string;
  error?: string;
  onChange: (value: string) => void;
  /** Makes the value optional. */
  onClear?: () => void;
}

interface PickerRowProps extends CommonProps {
  mode: 'date' | 'time';
  valueText: string | null;
  defaultValue: string;
  minimumDate?: string;
}

function PickerRow({
  mode,
  label,
  icon,
  value,
  valueText,
  defaultValue,
  minimumDate,
  placeholder,
  error,
  onChange,
  onClear,
}: PickerRowProps): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const canClear = onClear !== undefined && value !== null;

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function confirmValue(pickedValue: string): void {
    setIsPickerOpen(false);
    onChange(pickedValue);
  }

  return (
    <View>
      <View style={styles.line}>
        <View style={styles.row}>
          <Row
            icon={icon}
            title={label}
            subtitle={valueText ?? placeholder}
            trailing={canClear ? null : undefined}
            onPress={openPicker}
          />
        </View>
        {canClear && (
          <IconButton icon={faXmark} label={t('actions.clear', { label })} onPress={onClear} />
        )}
      </View>
      <FieldError message={error} isInRow />
      {isPickerOpen && (
        <DateTimePicker
          mode={mode}
          title={label}
          value={value ?? defaultValue}
          minimumDate={minimumDate}
          onConfirm={confirmValue}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

/** A row of a `RowGroup` that opens the native date picker. */
export function DateRow({
  today,
  ...props
}: CommonProps & { today: string; minimumDate?: string }): ReactElement {
  const valueText = props.value && formatLongDate(props.value, today);
  return (
    <PickerRow
      icon={faCalendarDay}
      {...props}
      mode="date"
      valueText={valueText}
      defaultValue={props.minimumDate ?? today}
    />
  );
}

/** A row of a `RowGroup` that opens the native time picker. */
export function TimeRow(props: CommonProps): ReactElement {
  return (
    <PickerRow
      icon={faClock}
      {...props}
      mode="time"
      valueText={props.value && formatTime(props.value)}
      defaultValue="09:00"
    />
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1 },
});
