import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { createHouseholdInputSchema } from '../../../../domain/accounts/inputs';
import { regionSchema } from '../../../../domain/crew/rows';
import {
  Button,
  FormScreen,
  FormTextField,
  RowGroup,
  Section,
  useFormSubmission,
  useValidatedForm,
} from '../../../components';
import { FormIntroduction } from '../components/FormIntroduction';
import { RegionRow } from '../components/RegionRow';

const formSchema = createHouseholdInputSchema
  .pick({ name: true, displayName: true })
  .extend({ region: regionSchema.nullable().pipe(regionSchema) });
export type HouseholdValues = z.output<typeof formSchema>;

interface CreateHouseholdViewProps {
  onSubmit: (values: HouseholdValues) => Promise<void>;
  onJoin: () => void;
  onSignOut: () => void;
}

export function CreateHouseholdView({
  onSubmit,
  onJoin,
  onSignOut,
}: CreateHouseholdViewProps): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const form = useValidatedForm(formSchema, { displayName: '', name: '', region: null });
  const submission = useFormSubmission(form, { onSubmit });

  return (
    <FormScreen
      title={t('household.title')}
      submission={submission}
      submitLabel={t('household.submit')}
    >
      <FormIntroduction heading={t('household.heading')} description={t('household.description')} />
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('household.displayName')}
        autoComplete="given-name"
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('name')}
      />
      <FormTextField
        control={form.control}
        name="name"
        label={t('household.name')}
        placeholder={t('household.namePlaceholder')}
        autoCapitalize="words"
      />
      <RowGroup>
        <Controller
          control={form.control}
          name="region"
          render={({ field, fieldState }) => (
            <RegionRow
              value={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      </RowGroup>
      <Section title={t('household.invited')}>
        <Button variant="secondary" label={t('join.title')} onPress={onJoin} />
        <Button variant="plain" label={t('common:signOut.action')} onPress={onSignOut} />
      </Section>
    </FormScreen>
  );
}
