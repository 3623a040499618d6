import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faScaleUnbalanced } from '@fortawesome/free-solid-svg-icons/faScaleUnbalanced';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Person } from '../../../../domain/crew/rows';
import { parseAmountCents, sumCents } from '../../../../domain/money/amount';
import { calculateEqualShares } from '../../../../domain/money/shares';
import {
  AmountField,
  Banner,
  FieldError,
  PersonPicker,
  Section,
  SegmentedControl,
} from '../../../components';
import { formatAmount } from '../../../i18n/format';
import { SPLIT_METHODS, type TransactionFormControl } from '../transactionForm';
import { ShareList } from './ShareList';

interface SplitFieldsProps {
  control: TransactionFormControl;
  persons: readonly Person[];
}

function EqualShares({ control, persons }: SplitFieldsProps): ReactElement {
  const [amountText, paidBy] = useWatch({ control, name: ['amountCents', 'paidBy'] });
  const shareCents = calculateEqualShares({
    amountCents: parseAmountCents(amountText) ?? 0,
    paidBy,
    sharedWith: persons.map(person => person.id),
  });
  return <ShareList participants={persons} shareCents={shareCents} />;
}

function ExactShares({
  control,
  persons,
  error,
}: SplitFieldsProps & { error?: string }): ReactElement {
  const { t } = useTranslation('money');
  const [amountText, shareTexts] = useWatch({ control, name: ['amountCents', 'shareTexts'] });
  const assignedCents = sumCents(
    persons.map(person => parseAmountCents(shareTexts[person.id] ?? '') ?? 0),
  );
  const unassignedCents = (parseAmountCents(amountText) ?? 0) - assignedCents;
  const differenceText = t(
    unassignedCents > 0 ? 'transaction.unassigned' : 'transaction.overAssigned',
    { amount: formatAmount(Math.abs(unassignedCents)) },
  );
  return (
    <>
      {persons.map(({ id, displayName }) => (
        <AmountField
          key={id}
          control={control}
          name={`shareTexts.${id}`}
          label={t('transaction.shareOf', { name: displayName })}
        />
      ))}
      {unassignedCents === 0 ? (
        <Banner tone="success" icon={faCheck} message={t('transaction.fullyAssigned')} />
      ) : (
        <>
          <Banner tone="warning" icon={faScaleUnbalanced} message={differenceText} />
          <FieldError message={error} />
        </>
      )}
    </>
  );
}

/** The participants, and a preview of their equal shares or a field for each exact share. */
export function SplitFields({ control, persons }: SplitFieldsProps): ReactElement {
  const { t } = useTranslation('money');
  const sharedWith = useController({ control, name: 'sharedWith' });
  const splitMethod = useController({ control, name: 'splitMethod' });
  const participants = persons.filter(person => sharedWith.field.value.includes(person.id));
  return (
    <>
      <PersonPicker
        label={t('transaction.participants')}
        persons={persons}
        selectedIds={sharedWith.field.value}
        error={sharedWith.fieldState.error?.message}
        onChange={sharedWith.field.onChange}
      />
      {participants.length > 0 && (
        <Section title={t('transaction.shares')}>
          <SegmentedControl
            label={t('transaction.splitMethod')}
            options={SPLIT_METHODS.map(value => ({ value, label: t(`transaction.${value}`) }))}
            value={splitMethod.field.value}
            onChange={splitMethod.field.onChange}
          />
          {splitMethod.field.value === 'equalShares' ? (
            <EqualShares control={control} persons={participants} />
          ) : (
            <ExactShares
              control={control}
              persons={participants}
              error={splitMethod.fieldState.error?.message}
            />
          )}
        </Section>
      )}
    </>
  );
}
