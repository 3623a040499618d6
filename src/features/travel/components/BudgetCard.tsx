import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isOverBudget, type TripTotals } from '../../../../domain/travel/trips';
import { Banner, Card, SplitLine, Text, type ForegroundColor } from '../../../components';
import { formatAmount } from '../../../i18n/format';
import { formatBudgetSummary } from '../describeTrip';

interface FigureProps {
  label: string;
  value: string;
  color?: ForegroundColor;
}

function Figure({ label, value, color }: FigureProps): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}, ${value}`} style={{ flexGrow: 1 }}>
      <Text variant="supporting">{label}</Text>
      <Text variant="heading" color={color}>
        {value}
      </Text>
    </View>
  );
}

export function BudgetCard({ totals }: { totals: TripTotals }): ReactElement {
  const { t } = useTranslation('travel');
  const hasBudget = totals.budgetCents > 0;
  return (
    <Card>
      <SplitLine>
        <Figure
          label={t('budget.budget')}
          value={hasBudget ? formatAmount(totals.budgetCents) : t('budget.none')}
        />
        <Figure label={t('budget.spent')} value={formatAmount(totals.spentCents)} />
        {hasBudget && (
          <Figure
            label={t('budget.remaining')}
            value={formatAmount(totals.remainingCents)}
            color={isOverBudget(totals) ? 'danger' : 'primary'}
          />
        )}
      </SplitLine>
      {isOverBudget(totals) && (
        <Banner tone="danger" icon={faTriangleExclamation} message={formatBudgetSummary(totals)} />
      )}
    </Card>
  );
}
