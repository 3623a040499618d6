import { faPause } from '@fortawesome/free-solid-svg-icons/faPause';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { dateSchema } from '../../../../domain/core/fields';
import { describeRule } from '../../../../domain/core/validation';
import { hasUnfinishedPause, type Pause } from '../../../../domain/tasks/schedule';
import {
  Button,
  DateRow,
  ErrorBanner,
  RowGroup,
  Sheet,
  Text,
  useFormSubmission,
  useValidatedForm,
} from '../../../components';

const formSchema = z
  .object({ pausedFrom: dateSchema, pausedUntil: dateSchema.nullable() })
  .refine(
    ({ pausedFrom, pausedUntil }) => pausedUntil === null || pausedUntil >= pausedFrom,
    describeRule(
      { code: 'end_before_start', description: 'must not precede pausedFrom' },
      'pausedUntil',
    ),
  );
export type PauseValues = z.output<typeof formSchema>;

interface PauseFormProps {
  pause: Pause;
  today: string;
  onSubmit: (values: PauseValues) => Promise<void>;
}

function PauseForm({ pause, today, onSubmit }: PauseFormProps): ReactElement {
  const { t } = useTranslation('tasks');
  const unfinishedPause = hasUnfinishedPause(pause, today) ? pause : null;
  const form = useValidatedForm(formSchema, {
    pausedFrom: unfinishedPause?.pausedFrom ?? today,
    pausedUntil: unfinishedPause?.pausedUntil ?? null,
  });
  const submission = useFormSubmission(form, { onSubmit });
  const pausedFrom = useController({
    control: form.control,
    name: 'pausedFrom',
    rules: { deps: 'pausedUntil' },
  });
  const pausedUntil = useController({ control: form.control, name: 'pausedUntil' });
  return (
    <>
      <Text variant="supporting">{t('pause.explanation')}</Text>
      <RowGroup>
        <DateRow
          label={t('pause.firstDay')}
          today={today}
          minimumDate={today}
          value={pausedFrom.field.value}
          error={pausedFrom.fieldState.error?.message}
          onChange={pausedFrom.field.onChange}
        />
        <DateRow
          label={t('pause.lastDay')}
          placeholder={t('pause.noLastDay')}
          today={today}
          minimumDate={pausedFrom.field.value}
          value={pausedUntil.field.value}
          error={pausedUntil.fieldState.error?.message}
          onChange={pausedUntil.field.onChange}
          onClear={() => pausedUntil.field.onChange(null)}
        />
      </RowGroup>
      <ErrorBanner message={submission.errorMessage} />
      <Button
        label={t('pause.save')}
        isBusy={submission.isSubmitting}
        onPress={submission.submitForm}
      />
    </>
  );
}

export function PauseSheet({
  isOpen,
  onClose,
  ...formProps
}: PauseFormProps & { isOpen: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation('tasks');
  return (
    <Sheet isOpen={isOpen} icon={faPause} title={t('pause.title')} onClose={onClose}>
      <PauseForm {...formProps} />
    </Sheet>
  );
}
