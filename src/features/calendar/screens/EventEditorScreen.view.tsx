import { faFlag } from '@fortawesome/free-solid-svg-icons/faFlag';
import { faRepeat } from '@fortawesome/free-solid-svg-icons/faRepeat';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EVENT_TYPES, type CalendarEvent } from '../../../../domain/calendar/rows';
import type { Person } from '../../../../domain/crew/rows';
import {
  Banner,
  Chip,
  ChipGroup,
  FormScreen,
  FormTextField,
  MoreDetails,
  PersonPicker,
  RowGroup,
  SwitchRow,
  useFormSubmission,
  useValidatedForm,
} from '../../../components';
import { formatLongDate } from '../../../i18n/format';
import { EventAudienceRow } from '../components/EventAudienceRow';
import { EventScheduleFields } from '../components/EventScheduleFields';
import { ReminderRow } from '../components/ReminderRow';
import type { EditScope } from '../editScope';
import { APPEARANCES } from '../entryAppearance';
import { eventFormSchema, setEventValues, type EventFormValues } from '../eventForm';
import { changeNewEventType } from '../scheduleChanges';

interface EventEditorViewProps {
  initialValues: EventFormValues;
  /** Absent for a new event. */
  storedEvent?: CalendarEvent;
  /** Absent unless a repeating event is edited. */
  scope?: EditScope;
  today: string;
  timezone: string;
  crew: Person[];
  currentPersonId: string;
  onSubmit: (values: EventFormValues) => Promise<void>;
}

export function EventEditorView({
  initialValues,
  storedEvent,
  scope,
  today,
  timezone,
  crew,
  currentPersonId,
  onSubmit,
}: EventEditorViewProps): ReactElement {
  const { t } = useTranslation('calendar');
  const form = useValidatedForm(eventFormSchema, initialValues);
  const submission = useFormSubmission(form, {
    onSubmit,
    fieldsByErrorCode: { event_too_long: 'endDate' },
  });
  const { control } = form;
  const values = { ...initialValues, ...useWatch({ control }) };
  const setValues = (changes: Partial<EventFormValues>): void => setEventValues(form, changes);
  const ownerId = storedEvent?.ownerId ?? currentPersonId;

  return (
    <FormScreen
      title={t(storedEvent ? 'editor.editTitle' : 'editor.newTitle')}
      submission={submission}
      submitLabel={t('editor.save')}
    >
      {scope && (
        <Banner
          tone="primary"
          icon={faRepeat}
          message={t(`editor.scopeNotices.${scope}`, {
            date: formatLongDate(initialValues.startDate, today),
          })}
        />
      )}
      <FormTextField
        control={control}
        name="title"
        label={t('fields.title')}
        placeholder={t('fields.titlePlaceholder')}
        autoFocus={!storedEvent}
      />
      <ChipGroup label={t('fields.type')}>
        {EVENT_TYPES.map(type => (
          <Chip
            key={type}
            icon={APPEARANCES[type].icon}
            label={t(`types.${type}`)}
            isSelected={type === values.type}
            onPress={() => setValues(storedEvent ? { type } : changeNewEventType(values, type))}
          />
        ))}
      </ChipGroup>
      <EventScheduleFields
        values={values}
        errors={form.formState.errors}
        today={today}
        viewerTimezone={timezone}
        canRepeat={!storedEvent?.seriesId}
        onChange={setValues}
      />
      <PersonPicker
        label={t('editor.persons')}
        persons={crew}
        selectedIds={values.personIds}
        onChange={personIds => setValues({ personIds })}
      />
      <RowGroup>
        <EventAudienceRow
          audience={values}
          ownerId={ownerId}
          crew={crew}
          onChange={ownerId === currentPersonId ? setValues : undefined}
        />
        <ReminderRow
          value={values.reminderMinutes}
          allDay={values.allDay}
          onChange={reminderMinutes => setValues({ reminderMinutes })}
        />
      </RowGroup>
      <MoreDetails
        isInitiallyOpen={
          initialValues.location !== '' || initialValues.note !== '' || initialValues.important
        }
      >
        <FormTextField control={control} name="location" label={t('fields.location')} />
        <FormTextField control={control} name="note" label={t('fields.note')} multiline />
        <RowGroup>
          <SwitchRow
            icon={faFlag}
            label={t('fields.important')}
            description={t('fields.importantDescription')}
            value={values.important}
            onChange={important => setValues({ important })}
          />
        </RowGroup>
      </MoreDetails>
    </FormScreen>
  );
}
