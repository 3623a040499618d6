import type { ReactElement } from 'react';
import { MissingScreen } from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { useRow, useRows } from '../../../sync/hooks';
import { useMoneyViewer } from '../hooks/useMoneyViewer';
import { SavingsGoalView } from './SavingsGoalScreen.view';

export function SavingsGoalScreen({ navigation, route }: ScreenProps<'SavingsGoal'>): ReactElement {
  const { goalId } = route.params;
  const goal = useRow('savingsGoals', goalId);
  const contributions = useRows('savingsContributions');
  const viewer = useMoneyViewer();

  function openContributionEditor(isWithdrawal: boolean, contributionId?: string): void {
    navigation.navigate('ContributionEditor', { goalId, isWithdrawal, contributionId });
  }

  if (goal === undefined) {
    return <MissingScreen />;
  }
  return (
    <SavingsGoalView
      goal={goal}
      contributions={contributions.filter(contribution => contribution.goalId === goalId)}
      viewer={viewer}
      onEdit={() => navigation.navigate('SavingsGoalEditor', { goalId })}
      onContribute={() => openContributionEditor(false)}
      onWithdraw={() => openContributionEditor(true)}
      onOpenContribution={({ id, isWithdrawal }) => openContributionEditor(isWithdrawal, id)}
    />
  );
}
