import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { addDays, countDaysBetween } from '../../../../domain/dates/calendarDates';
import { getPeriodRange, isInPeriod } from '../../../../domain/money/periods';
import type { PeriodTotals } from '../../../../domain/money/periodTotals';
import type { Budget } from '../../../../domain/money/rows';
import { Badge, Button, Card, IconButton, ProgressBar, SplitLine, Text } from '../../../components';
import { formatAmount } from '../../../i18n/format';
import { spacing } from '../../../theme';
import { formatPeriod } from '../describeMoney';
import { AmountFigure } from './AmountFigure';

interface PeriodSummaryProps {
  budget: Budget;
  totals: PeriodTotals;
  /** Any day of the period. */
  date: string;
  today: string;
  /** Null selects the current period. */
  onSelectDate: (date: string | null) => void;
}

export function PeriodSummary({
  budget,
  totals,
  date,
  today,
  onSelectDate,
}: PeriodSummaryProps): ReactElement {
  const { t } = useTranslation('money');
  const range = getPeriodRange(budget, date);
  const isCurrent = isInPeriod(today, range);
  const isOver = totals.remainingCents < 0;
  const remainderLabel = t(range.endDate < today ? 'budget.leftOver' : 'budget.leftToSpend');
  const label = isOver ? t('budget.overBudget') : remainderLabel;
  const progressText = t('budget.spentOfLimit', {
    spent: formatAmount(totals.spentCents),
    limit: formatAmount(totals.limitCents),
  });

  function selectPeriod(periodDate: string): void {
    onSelectDate(isInPeriod(today, getPeriodRange(budget, periodDate)) ? null : periodDate);
  }

  return (
    <Card>
      <View style={styles.periodLine}>
        <Text
          role="heading"
          accessibilityLiveRegion="polite"
          variant="heading"
          style={styles.period}
        >
          {formatPeriod(budget, range, today)}
        </Text>
        <IconButton
          icon={faChevronLeft}
          label={t(`budget.previousPeriod.${budget.period}`)}
          onPress={() => selectPeriod(addDays(range.startDate, -1))}
        />
        <IconButton
          icon={faChevronRight}
          label={t(`budget.nextPeriod.${budget.period}`)}
          onPress={() => selectPeriod(addDays(range.endDate, 1))}
        />
      </View>
      <View>
        <SplitLine>
          <Text variant="label" color={isOver ? 'danger' : 'secondaryText'}>
            {label}
          </Text>
          {isCurrent && (
            <Badge
              tone="neutral"
              label={t('budget.daysLeft', { count: countDaysBetween(today, range.endDate) + 1 })}
            />
          )}
        </SplitLine>
        <AmountFigure
          amountCents={Math.abs(totals.remainingCents)}
          color={isOver ? 'danger' : 'text'}
        />
      </View>
      <ProgressBar
        label={progressText}
        value={totals.spentCents}
        maximum={totals.limitCents}
        tone={isOver ? 'danger' : 'primary'}
      />
      <Text variant="supporting">{progressText}</Text>
      {!isCurrent && (
        <Button
          variant="secondary"
          label={t(`budget.currentPeriod.${budget.period}`)}
          onPress={() => onSelectDate(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The buttons' touch targets extend into the card's padding.
  periodLine: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.s,
    marginRight: -spacing.m,
  },
  period: { flex: 1 },
});
