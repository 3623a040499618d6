import { faRepeat } from '@fortawesome/free-solid-svg-icons/faRepeat';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Recurrence } from '../../../domain/recurrence/recurrenceRule';
import { FieldError } from '../forms/FieldError';
import { Sheet } from '../modals/Sheet';
import { Row } from '../ui/Row';
import { describeNextDates, describeRecurrence } from './describeRecurrence';
import { RecurrenceEditor, type RecurrenceEditorProps } from './RecurrenceEditor';

/** A row of a `RowGroup` that shows a rule in words with its next dates, and opens the repeat editor. */
export function RecurrenceRow({
  error,
  onChange,
  ...editorProps
}: RecurrenceEditorProps & { error?: string }): ReactElement {
  const { t } = useTranslation('recurrence');
  const [isOpen, setIsOpen] = useState(false);
  const { value, today, effectiveDate = today, pause } = editorProps;

  function confirmRecurrence(recurrence: Recurrence): void {
    setIsOpen(false);
    onChange(recurrence);
  }

  return (
    <View>
      <Row
        icon={faRepeat}
        title={describeRecurrence(value)}
        subtitle={value.rrule && describeNextDates(value, effectiveDate, today, pause)}
        onPress={() => setIsOpen(true)}
      />
      <FieldError message={error} isInRow />
      <Sheet isOpen={isOpen} title={t('title')} onClose={() => setIsOpen(false)}>
        <RecurrenceEditor {...editorProps} onChange={confirmRecurrence} />
      </Sheet>
    </View>
  );
}
