import { faReceipt } from '@fortawesome/free-solid-svg-icons/faReceipt';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { optionalAmountTextSchema } from '../../../../domain/money/amount';
import { MAX_NIGHT_COUNT, tripStayFields } from '../../../../domain/travel/rows';
import {
  AmountField,
  DateRow,
  formatAmountText,
  FormScreen,
  FormTextField,
  MoreDetails,
  RowGroup,
  SwitchRow,
  useFormSubmission,
  useValidatedForm,
} from '../../../components';
import { formatAmount } from '../../../i18n/format';
import { createWholeNumberTextSchema } from '../wholeNumberText';

const formSchema = z.object({
  ...tripStayFields,
  nights: createWholeNumberTextSchema(MAX_NIGHT_COUNT),
  costCents: optionalAmountTextSchema,
});
export type TripStayValues = z.output<typeof formSchema>;

interface TripStayEditorViewProps {
  initialValues: TripStayValues;
  today: string;
  onSubmit: (values: TripStayValues) => Promise<void>;
  /** Absent for a new stay. */
  onDelete?: () => Promise<void>;
}

export function TripStayEditorView({
  initialValues,
  today,
  onSubmit,
  onDelete,
}: TripStayEditorViewProps): ReactElement {
  const { t } = useTranslation('travel');
  const { nights, costCents, address, phone, bookingReference } = initialValues;
  const form = useValidatedForm(formSchema, {
    ...initialValues,
    nights: String(nights),
    costCents: costCents === 0 ? '' : formatAmountText(costCents),
  });
  const submission = useFormSubmission(form, { onSubmit });
  const { control } = form;
  const checkIn = useController({ control, name: 'checkIn' });
  const paid = useController({ control, name: 'paid' }).field;
  const deleteMessage = initialValues.paid
    ? t('stayEditor.deletePaidMessage', { amount: formatAmount(costCents) })
    : t('deleteMessage');

  return (
    <FormScreen
      title={t(onDelete ? 'stayEditor.editTitle' : 'stayEditor.newTitle')}
      submission={submission}
      submitLabel={t('stayEditor.save')}
      deleteAction={
        onDelete && {
          label: t('stayEditor.delete'),
          confirmation: { title: t('stayEditor.deleteTitle'), message: deleteMessage },
          onDelete,
        }
      }
    >
      <FormTextField
        control={control}
        name="place"
        label={t('stayEditor.place')}
        autoCapitalize="words"
        autoFocus={!onDelete}
      />
      <RowGroup>
        <DateRow
          label={t('stayEditor.checkIn')}
          today={today}
          value={checkIn.field.value}
          error={checkIn.fieldState.error?.message}
          onChange={checkIn.field.onChange}
        />
      </RowGroup>
      <FormTextField
        control={control}
        name="nights"
        label={t('stayEditor.nights')}
        inputMode="numeric"
        selectTextOnFocus
      />
      <AmountField control={control} name="costCents" label={t('stayEditor.cost')} />
      <RowGroup>
        <SwitchRow
          icon={faReceipt}
          label={t('stays.paid')}
          description={t('stayEditor.paidDescription')}
          value={paid.value}
          onChange={paid.onChange}
        />
      </RowGroup>
      <MoreDetails isInitiallyOpen={Boolean(address || phone || bookingReference)}>
        <FormTextField
          control={control}
          name="address"
          label={t('stayEditor.address')}
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name="phone"
          label={t('stayEditor.phone')}
          inputMode="tel"
        />
        <FormTextField
          control={control}
          name="bookingReference"
          label={t('stayEditor.bookingReference')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </MoreDetails>
    </FormScreen>
  );
}
