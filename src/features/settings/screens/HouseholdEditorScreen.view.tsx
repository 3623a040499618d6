import { faEarthOceania } from '@fortawesome/free-solid-svg-icons/faEarthOceania';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { householdDetailsSchema } from '../../../../domain/crew/householdMutations';
import { REGION_TIMEZONES, type Region } from '../../../../domain/crew/rows';
import {
  FormScreen,
  FormTextField,
  RowGroup,
  SelectRow,
  Text,
  useFormSubmission,
  useValidatedForm,
  type SelectOption,
} from '../../../components';
import { RegionRow } from '../../onboarding';

export type HouseholdDetails = z.output<typeof householdDetailsSchema>;

const AUSTRALIAN_TIMEZONES = [
  ...Object.values(REGION_TIMEZONES),
  'Australia/Broken_Hill',
  'Australia/Eucla',
  'Australia/Lord_Howe',
];

function listTimezoneOptions(currentTimezone: string): SelectOption<string>[] {
  return [...new Set([...AUSTRALIAN_TIMEZONES, currentTimezone])]
    .sort()
    .map(value => ({ value, label: value.replace(/.*\//, '').replaceAll('_', ' ') }));
}

interface HouseholdEditorViewProps {
  initialValues: HouseholdDetails;
  onSubmit: (values: HouseholdDetails) => Promise<void>;
}

export function HouseholdEditorView({
  initialValues,
  onSubmit,
}: HouseholdEditorViewProps): ReactElement {
  const { t } = useTranslation('settings');
  const form = useValidatedForm(householdDetailsSchema, initialValues);
  const submission = useFormSubmission(form, { onSubmit });
  const region = useController({ control: form.control, name: 'region' }).field;
  const timezone = useController({ control: form.control, name: 'timezone' }).field;

  function changeRegion(nextRegion: Region): void {
    region.onChange(nextRegion);
    timezone.onChange(REGION_TIMEZONES[nextRegion]);
  }

  return (
    <FormScreen
      title={t('household.title')}
      submission={submission}
      submitLabel={t('household.save')}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('household.name')}
        autoCapitalize="words"
      />
      <RowGroup>
        <RegionRow value={region.value} onChange={changeRegion} />
        <SelectRow
          icon={faEarthOceania}
          label={t('household.timezone')}
          options={listTimezoneOptions(initialValues.timezone)}
          value={timezone.value}
          onChange={timezone.onChange}
        />
      </RowGroup>
      <Text variant="supporting">{t('household.timezoneHint')}</Text>
    </FormScreen>
  );
}
