import type { ReactElement } from 'react';
import { pickChangedFields } from '../../../../domain/core/changedFields';
import { createId } from '../../../../domain/core/ids';
import type { ScreenProps } from '../../../navigation/types';
import { useInitialRow, useMutate, useToday } from '../../../sync/hooks';
import { SavingsGoalEditorView, type SavingsGoalValues } from './SavingsGoalEditorScreen.view';

export function SavingsGoalEditorScreen({
  navigation,
  route,
}: ScreenProps<'SavingsGoalEditor'>): ReactElement {
  const mutate = useMutate();
  const goal = useInitialRow('savingsGoals', route.params.goalId);

  async function saveGoal({ scope, savedCents, ...fields }: SavingsGoalValues): Promise<void> {
    if (goal) {
      await mutate('updateSavingsGoal', { id: goal.id, ...pickChangedFields(goal, fields) });
    } else {
      await mutate('createSavingsGoal', { id: createId(), scope, savedCents, ...fields });
    }
    navigation.goBack();
  }

  async function deleteGoal(id: string): Promise<void> {
    await mutate('deleteSavingsGoal', { id });
    // Also closes the goal's own screen.
    navigation.pop(2);
  }

  return (
    <SavingsGoalEditorView
      goal={goal}
      today={useToday()}
      onSubmit={saveGoal}
      onDelete={goal && (() => deleteGoal(goal.id))}
    />
  );
}
