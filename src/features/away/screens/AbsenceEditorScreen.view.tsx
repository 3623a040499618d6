import { faHouse } from '@fortawesome/free-solid-svg-icons/faHouse';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { getAbsenceState } from '../../../../domain/absences/absenceState';
import type { AbsencePeriod } from '../../../../domain/absences/rows';
import { dateSchema, idSchema } from '../../../../domain/core/fields';
import { describeRule } from '../../../../domain/core/validation';
import type { Person } from '../../../../domain/crew/rows';
import { countDaysBetween, getLaterDate } from '../../../../domain/dates/calendarDates';
import {
  Button,
  DateRow,
  FormScreen,
  PersonPicker,
  RowGroup,
  Section,
  useFormSubmission,
  useValidatedForm,
} from '../../../components';
import { StepHeader } from '../components/StepHeader';

const formSchema = z
  .object({ personId: idSchema, from: dateSchema, to: dateSchema })
  .refine(
    ({ from, to }) => to >= from,
    describeRule({ code: 'end_before_start', description: 'must not precede from' }, 'to'),
  );

interface AbsenceEditorViewProps {
  initialPeriod: AbsencePeriod;
  /** The persons whose absences the acting person can edit. */
  persons: Person[];
  actorId: string;
  today: string;
  /** Absent for a new absence. */
  storedAbsence?: { onReturnToday: () => Promise<void>; onDelete: () => Promise<void> };
  onContinue: (period: AbsencePeriod) => void;
}

export function AbsenceEditorView({
  initialPeriod,
  persons,
  actorId,
  today,
  storedAbsence,
  onContinue,
}: AbsenceEditorViewProps): ReactElement {
  const { t } = useTranslation('away');
  const form = useValidatedForm(formSchema, initialPeriod);
  const submission = useFormSubmission(form, {
    onSubmit: period => Promise.resolve(onContinue(period)),
  });
  const { control } = form;
  const personId = useController({ control, name: 'personId' }).field;
  const from = useController({ control, name: 'from' });
  const to = useController({ control, name: 'to' });
  const name = persons.find(person => person.id === personId.value)?.displayName;
  const dayCount = countDaysBetween(from.field.value, to.field.value) + 1;
  const state = getAbsenceState(initialPeriod, today);
  const canChoosePerson = !storedAbsence && persons.length > 1;
  const isOwnAbsence = personId.value === actorId;
  const personHeading = isOwnAbsence ? t('editor.ownHeading') : t('editor.storedHeading', { name });

  function setFirstDay(date: string): void {
    from.field.onChange(date);
    to.field.onChange(getLaterDate(date, to.field.value));
  }

  return (
    <FormScreen
      isDiscardedSilently
      title={t('title')}
      submission={submission}
      submitLabel={t('editor.next')}
      deleteAction={
        storedAbsence && {
          label: t('editor.delete'),
          confirmation: {
            title: t('editor.deleteTitle'),
            message: t('editor.deleteMessage', { name }),
          },
          onDelete: storedAbsence.onDelete,
        }
      }
    >
      <StepHeader
        stepNumber={1}
        heading={canChoosePerson ? t('editor.heading') : personHeading}
        description={t(isOwnAbsence ? 'editor.ownDescription' : 'editor.description')}
      />
      {canChoosePerson && (
        <PersonPicker
          isSingleChoice
          label={t('editor.person')}
          persons={persons}
          selectedIds={[personId.value]}
          onChange={([id]) => personId.onChange(id)}
        />
      )}
      <Section
        title={t('editor.dates')}
        detail={dayCount > 0 ? t('editor.dayCount', { count: dayCount }) : undefined}
      >
        <RowGroup>
          <DateRow
            label={t('editor.from')}
            today={today}
            value={from.field.value}
            error={from.fieldState.error?.message}
            onChange={setFirstDay}
          />
          <DateRow
            label={t('editor.to')}
            today={today}
            minimumDate={from.field.value}
            value={to.field.value}
            error={to.fieldState.error?.message}
            onChange={to.field.onChange}
          />
        </RowGroup>
      </Section>
      {storedAbsence && state === 'active' && initialPeriod.from < today && (
        <Button
          variant="secondary"
          icon={faHouse}
          label={t('editor.returnToday', { name })}
          onPress={() => submission.runAction(storedAbsence.onReturnToday)}
        />
      )}
    </FormScreen>
  );
}
