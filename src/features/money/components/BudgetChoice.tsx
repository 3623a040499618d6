import { faWallet } from '@fortawesome/free-solid-svg-icons/faWallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { compareStrings } from '../../../../domain/core/lists';
import type { Budget } from '../../../../domain/money/rows';
import { SelectRow } from '../../../components';

const NO_BUDGET = 'none';

interface BudgetChoiceProps {
  budgets: readonly Budget[];
  value: string | null;
  isOptional: boolean;
  onChange: (budgetId: string | null) => void;
}

/** A row of a `RowGroup` that chooses the budget, if any, toward which a transaction counts. */
export function BudgetChoice({
  budgets,
  value,
  isOptional,
  onChange,
}: BudgetChoiceProps): ReactElement {
  const { t } = useTranslation('money');
  const budgetOptions = [...budgets]
    .sort((left, right) => compareStrings(left.scope, right.scope))
    .map(({ id, scope }) => ({ value: id, label: t(`tabs.${scope}`) }));
  return (
    <SelectRow
      icon={faWallet}
      label={t('transaction.budget')}
      options={
        isOptional
          ? [{ value: NO_BUDGET, label: t('transaction.noBudget') }, ...budgetOptions]
          : budgetOptions
      }
      value={value ?? NO_BUDGET}
      onChange={budgetId => onChange(budgetId === NO_BUDGET ? null : budgetId)}
    />
  );
}
