import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button, Sheet } from '../components';
import type { DateTimePickerProps } from '../services/dateTimePicker';
import { durationMs, useTheme } from '../theme';

type Mode = DateTimePickerProps['mode'];

/** The pickers work in the device's zone. Noon and 1 January avoid its daylight-saving gaps. */
function toPickerDate(mode: Mode, value: string): Date {
  return moment(mode === 'date' ? `${value}T12:00` : `2020-01-01T${value}`).toDate();
}

function toValue(mode: Mode, date: Date): string {
  return moment(date).format(mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm');
}

function toMinimumDate(date: string | undefined): Date | undefined {
  return date === undefined ? undefined : moment(date).toDate();
}

function AndroidPicker({
  mode,
  value,
  minimumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  const confirmDate = useEffectEvent((date: Date) => onConfirm(toValue(mode, date)));
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: toPickerDate(mode, value),
      minimumDate: toMinimumDate(minimumDate),
      firstDayOfWeek: 1,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

function IosPicker({
  mode,
  title,
  value,
  minimumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const { scheme, colors } = useTheme();
  const [date, setDate] = useState(() =>
    toPickerDate(mode, minimumDate && value < minimumDate ? minimumDate : value),
  );
  const [outcome, setOutcome] = useState<'confirmed' | 'cancelled' | null>(null);
  const reportOutcome = useEffectEvent(() =>
    outcome === 'confirmed' ? onConfirm(toValue(mode, date)) : onCancel(),
  );

  // Either listener unmounts the picker, so the sheet's closing animation must end first.
  useEffect(() => {
    if (outcome === null) {
      return;
    }
    const timer = setTimeout(() => reportOutcome(), durationMs.sheetOut);
    return () => clearTimeout(timer);
  }, [outcome]);

  return (
    <Sheet
      isOpen={outcome === null}
      hasOwnGestures
      title={title}
      onClose={() => setOutcome('cancelled')}
    >
      <NativePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        locale="en-AU"
        themeVariant={scheme}
        accentColor={colors.primary}
        value={date}
        minimumDate={toMinimumDate(minimumDate)}
        onValueChange={(_event, pickedDate) => setDate(pickedDate)}
        style={{ alignSelf: 'center' }}
      />
      <Button label={t('actions.done')} onPress={() => setOutcome('confirmed')} />
    </Sheet>
  );
}

export const DeviceDateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;
