import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faMinus } from '@fortawesome/free-solid-svg-icons/faMinus';
import { faPiggyBank } from '@fortawesome/free-solid-svg-icons/faPiggyBank';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getPersonName } from '../../../../domain/crew/persons';
import {
  calculateWeeklyCents,
  getSignedCents,
  isGoalReached,
} from '../../../../domain/money/goals';
import { canEditContribution, canEditGoal } from '../../../../domain/money/permissions';
import type { SavingsContribution, SavingsGoal } from '../../../../domain/money/rows';
import {
  Badge,
  Button,
  Card,
  CardList,
  EditButton,
  EmptyState,
  Row,
  Screen,
  SplitLine,
  Text,
} from '../../../components';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import { formatAmount, formatDay, joinDetails } from '../../../i18n/format';
import { GoalProgress } from '../components/GoalProgress';
import type { MoneyViewer } from '../hooks/useMoneyViewer';
import { sortByDateDescending } from '../sections';
import { AmountFigure } from '../components/AmountFigure';

interface SavingsGoalViewProps {
  goal: SavingsGoal;
  contributions: readonly SavingsContribution[];
  viewer: MoneyViewer;
  onEdit: () => void;
  onContribute: () => void;
  onWithdraw: () => void;
  onOpenContribution: (contribution: SavingsContribution) => void;
}

function GoalSummary({ goal, today }: { goal: SavingsGoal; today: string }): ReactElement {
  const { t } = useTranslation('money');
  const weeklyCents = calculateWeeklyCents(goal, today);
  const summary = t('goals.target', { amount: formatAmount(goal.targetCents) });
  const remainder = formatAmount(goal.targetCents - goal.savedCents);
  const remainderText =
    weeklyCents === null
      ? t('goals.toGo', { remainder })
      : t('goals.weekly', { remainder, amount: formatAmount(weeklyCents) });
  return (
    <Card>
      <View>
        <SplitLine>
          <Text variant="label" color="secondaryText">
            {t('goals.saved')}
          </Text>
          {goal.scope === 'personal' && <Badge tone="private" icon={faLock} label={t('onlyMe')} />}
        </SplitLine>
        <AmountFigure amountCents={goal.savedCents} />
      </View>
      <GoalProgress goal={goal} today={today} summary={summary} />
      {!isGoalReached(goal) && <Text>{remainderText}</Text>}
    </Card>
  );
}

export function SavingsGoalView({
  goal,
  contributions,
  viewer,
  onEdit,
  onContribute,
  onWithdraw,
  onOpenContribution,
}: SavingsGoalViewProps): ReactElement {
  const { t } = useTranslation('money');
  const isWritable = !useIsReadOnly();

  function renderContribution(contribution: SavingsContribution): ReactElement {
    const { isWithdrawal, note, date, createdBy } = contribution;
    const isEditable = isWritable && canEditContribution(contribution, viewer, goal);
    return (
      <Row
        icon={isWithdrawal ? faMinus : faPlus}
        iconTone={isWithdrawal ? 'neutral' : 'success'}
        title={note || t(isWithdrawal ? 'withdrawal.rowTitle' : 'contribution.rowTitle')}
        subtitle={joinDetails(
          formatDay(date, viewer.today),
          goal.scope === 'household' && getPersonName(viewer.persons, createdBy),
        )}
        value={formatAmount(getSignedCents(contribution))}
        onPress={isEditable ? () => onOpenContribution(contribution) : undefined}
      />
    );
  }

  return (
    <Screen
      title={goal.name}
      titleActions={
        isWritable &&
        canEditGoal(goal, viewer) && (
          <EditButton accessibilityLabel={t('goals.edit')} onPress={onEdit} />
        )
      }
      floatingAction={{ label: t('contribution.newTitle'), onPress: onContribute }}
    >
      <CardList
        sections={[
          { key: 'history', title: t('goals.history'), items: sortByDateDescending(contributions) },
        ]}
        getItemKey={contribution => contribution.id}
        renderItem={renderContribution}
        header={
          <>
            <GoalSummary goal={goal} today={viewer.today} />
            {isWritable && goal.savedCents > 0 && (
              <Button
                variant="secondary"
                icon={faMinus}
                label={t('withdrawal.newTitle')}
                onPress={onWithdraw}
              />
            )}
          </>
        }
        emptyState={
          <EmptyState
            icon={faPiggyBank}
            message={t('goals.noHistory')}
            detail={t('goals.noHistoryDetail')}
          />
        }
      />
    </Screen>
  );
}
