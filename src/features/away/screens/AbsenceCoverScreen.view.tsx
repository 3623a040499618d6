import { faMugHot } from '@fortawesome/free-solid-svg-icons/faMugHot';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { AffectedOccurrence } from '../../../../domain/absences/affectedOccurrences';
import { findCoverChoice, setOverride } from '../../../../domain/absences/cover';
import {
  coverPlanFields,
  type Absence,
  type AbsencePeriod,
  type CoverPlan,
} from '../../../../domain/absences/rows';
import type { Person } from '../../../../domain/crew/rows';
import { addDays } from '../../../../domain/dates/calendarDates';
import {
  Button,
  EmptyState,
  FieldError,
  FormScreen,
  useFormSubmission,
  useValidatedForm,
} from '../../../components';
import { formatDateRange, formatLongDate } from '../../../i18n/format';
import { CoverCard } from '../components/CoverCard';
import { DefaultCoverRow, type DefaultCover } from '../components/DefaultCoverRow';
import { StepHeader } from '../components/StepHeader';

// A form cannot be virtualised, and months away can affect hundreds of occurrences.
const PAGE_SIZE = 20;

const formSchema = z.object(coverPlanFields);

interface AbsenceCoverViewProps {
  period: AbsencePeriod;
  initialPlan: CoverPlan;
  affectedOccurrences: AffectedOccurrence[];
  crew: Person[];
  absences: readonly Absence[];
  today: string;
  onSubmit: (plan: CoverPlan) => Promise<void>;
}

export function AbsenceCoverView({
  period,
  initialPlan,
  affectedOccurrences,
  crew,
  absences,
  today,
  onSubmit,
}: AbsenceCoverViewProps): ReactElement {
  const { t } = useTranslation('away');
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const form = useValidatedForm(formSchema, initialPlan);
  const submission = useFormSubmission(form, { onSubmit });
  const overrides = useController({ control: form.control, name: 'coverOverrides' });
  const plan = form.watch();
  const name = crew.find(person => person.id === period.personId)?.displayName;
  const candidates = crew.filter(person => person.id !== period.personId);
  const remainingCount = affectedOccurrences.length - shownCount;

  /** A choice for everything replaces the single choices that are still to come. */
  function setDefaultCover({ defaultCoverPersonId, isSkippedByDefault }: DefaultCover): void {
    form.setValue('defaultCoverPersonId', defaultCoverPersonId, { shouldDirty: true });
    form.setValue('isSkippedByDefault', isSkippedByDefault, { shouldDirty: true });
    if (defaultCoverPersonId !== null || isSkippedByDefault) {
      overrides.field.onChange(plan.coverOverrides.filter(override => override.dueDate < today));
    }
  }

  return (
    <FormScreen title={t('title')} submission={submission} submitLabel={t('cover.save')}>
      <StepHeader
        stepNumber={2}
        heading={t('cover.heading', { name })}
        description={t('cover.description', {
          name,
          dates: formatDateRange(period.from, period.to, today),
          returnDate: formatLongDate(addDays(period.to, 1), today),
        })}
      />
      <DefaultCoverRow value={plan} candidates={candidates} onChange={setDefaultCover} />
      <FieldError message={overrides.fieldState.error?.message} />
      {affectedOccurrences.length === 0 && (
        <EmptyState
          icon={faMugHot}
          message={t('cover.noTasks', { name })}
          detail={t('cover.noTasksDetail')}
        />
      )}
      {affectedOccurrences.slice(0, shownCount).map(({ task, occurrence }) => (
        <CoverCard
          key={occurrence.id}
          task={task}
          occurrence={occurrence}
          choice={findCoverChoice(plan, occurrence)}
          candidates={candidates}
          absences={absences}
          today={today}
          onChoose={coverPersonId =>
            overrides.field.onChange(setOverride(plan.coverOverrides, occurrence, coverPersonId))
          }
        />
      ))}
      {remainingCount > 0 && (
        <Button
          variant="secondary"
          label={t('cover.showMore', { remainingCount })}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </FormScreen>
  );
}
