import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '../../src/components';
import type { DateTimePickerProps } from '../../src/services/dateTimePicker';
import { fontFamily, radius, spacing, useTheme } from '../../src/theme';

/** The browser's own date or time input, in place of the phone's picker. */
export function FakeDateTimePicker({
  mode,
  title,
  value,
  minimumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const [pickedValue, setPickedValue] = useState(value);
  return (
    <Sheet isOpen hasOwnGestures title={title} onClose={onCancel}>
      <input
        type={mode}
        aria-label={title}
        min={minimumDate}
        value={pickedValue}
        onChange={event => setPickedValue(event.target.value)}
        style={{
          padding: spacing.l,
          border: `1px solid ${colors.outline}`,
          borderRadius: radius.field,
          background: colors.card,
          color: colors.text,
          colorScheme: scheme,
          font: `22px ${fontFamily.medium}`,
        }}
      />
      <Button
        label={t('actions.done')}
        isDisabled={pickedValue === ''}
        onPress={() => onConfirm(pickedValue)}
      />
    </Sheet>
  );
}
