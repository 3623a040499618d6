import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { describeRule } from '../../../../domain/core/validation';
import { setupTypeSchema, type SetupType } from '../../../../domain/travel/rows';
import { toggleSetupType } from '../../../../domain/travel/setups';
import {
  Button,
  ErrorBanner,
  PageTitle,
  Screen,
  ScrollContent,
  useFormSubmission,
  useValidatedForm,
} from '../../../components';
import { SetupPicker } from '../components/SetupPicker';

const formSchema = z.object({
  setupTypes: z
    .array(setupTypeSchema)
    .refine(
      setupTypes => setupTypes.length > 0,
      describeRule({ code: 'setup_required', description: 'must not be empty' }),
    ),
});

interface TravelSetupsViewProps {
  initialSetupTypes: SetupType[];
  onSubmit: (setupTypes: SetupType[]) => Promise<void>;
}

export function TravelSetupsView({
  initialSetupTypes,
  onSubmit,
}: TravelSetupsViewProps): ReactElement {
  const { t } = useTranslation('travel');
  const form = useValidatedForm(formSchema, { setupTypes: initialSetupTypes });
  const submission = useFormSubmission(form, { onSubmit: values => onSubmit(values.setupTypes) });
  const { field, fieldState } = useController({ control: form.control, name: 'setupTypes' });
  const title = t('setupQuestion.title');
  return (
    <Screen
      title={title}
      footer={
        <>
          <ErrorBanner message={fieldState.error?.message ?? submission.errorMessage} />
          <Button
            label={t(initialSetupTypes.length === 0 ? 'setupQuestion.start' : 'setupQuestion.save')}
            isBusy={submission.isSubmitting}
            onPress={submission.submitForm}
          />
        </>
      }
    >
      <ScrollContent>
        <PageTitle title={title} subtitle={t('setupQuestion.subtitle')} />
        <SetupPicker
          label={title}
          role="checkbox"
          selectedSetupTypes={field.value}
          onPress={setupType => field.onChange(toggleSetupType(field.value, setupType))}
        />
      </ScrollContent>
    </Screen>
  );
}
