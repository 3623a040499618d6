import type { ReactElement } from 'react';
import { Controller, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  CATEGORIES_BY_KIND,
  getKnownCategory,
  type RecordKind,
} from '../../../../domain/records/categories';
import type { RecordArea } from '../../../../domain/records/rows';
import { Chip, ChipGroup, FormTextField, Section } from '../../../components';
import type { RecordFormControl } from '../recordForm';
import { MedicationTimesField } from './MedicationTimesField';

function CategoryField({
  control,
  area,
}: {
  control: RecordFormControl;
  area: RecordArea;
}): ReactElement {
  const { t } = useTranslation('records');
  const { field } = useController({ control, name: 'category' });
  const selectedCategory = getKnownCategory({ area, category: field.value });
  return (
    <Section title={t('fields.category')}>
      <ChipGroup label={t('fields.category')}>
        {CATEGORIES_BY_KIND[area].map(category => (
          <Chip
            key={category}
            label={t(`categories.${category}`)}
            isSelected={category === selectedCategory}
            onPress={() => field.onChange(category)}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}

/** The fields in which the kinds of record differ. */
export function KindFields({
  control,
  kind,
}: {
  control: RecordFormControl;
  kind: RecordKind;
}): ReactElement | null {
  const { t } = useTranslation('records');
  switch (kind) {
    case 'note':
      return null;
    case 'medication':
      return (
        <>
          <FormTextField
            control={control}
            name="dose"
            label={t('fields.dose')}
            placeholder={t('fields.dosePlaceholder')}
            autoCapitalize="none"
            autoCorrect={false}
          />
          <Controller
            control={control}
            name="medicationTimes"
            render={({ field }) => (
              <MedicationTimesField times={field.value} onChange={field.onChange} />
            )}
          />
        </>
      );
    case 'emergencyContact':
      return (
        <>
          <FormTextField
            control={control}
            name="phoneNumber"
            label={t('fields.phoneNumber')}
            inputMode="tel"
            autoComplete="tel"
          />
          <FormTextField
            control={control}
            name="relationship"
            label={t('fields.relationship')}
            placeholder={t('fields.relationshipPlaceholder')}
          />
        </>
      );
    default:
      return <CategoryField control={control} area={kind} />;
  }
}
