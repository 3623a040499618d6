import { useState, type ReactElement } from 'react';
import { deriveBudgetId, listBudgetLines } from '../../../../domain/money/budgets';
import type { ScreenProps } from '../../../navigation/types';
import { useActor, useInitialRow, useMutate, useRows, useToday } from '../../../sync/hooks';
import { buildBudgetFormInput, saveBudgetChanges, type BudgetValues } from '../budgetForm';
import { BudgetEditorView } from './BudgetEditorScreen.view';

export function BudgetEditorScreen({
  navigation,
  route,
}: ScreenProps<'BudgetEditor'>): ReactElement {
  const { scope } = route.params;
  const mutate = useMutate();
  const actor = useActor();
  const today = useToday();
  const budget = useInitialRow('budgets', useRows('budgets').find(row => row.scope === scope)?.id);
  const [initialLines] = useState(listBudgetLines(useRows('budgetLines'), budget?.id ?? null));

  async function saveBudget(values: BudgetValues): Promise<void> {
    if (budget) {
      await saveBudgetChanges(mutate, budget, initialLines, values);
    } else {
      const lines = values.lines.map(({ lineId, ...fields }) => ({ id: lineId, ...fields }));
      await mutate('createBudget', { ...values, id: deriveBudgetId(scope, actor), scope, lines });
    }
    navigation.goBack();
  }

  async function deleteBudget(id: string): Promise<void> {
    await mutate('deleteBudget', { id });
    navigation.goBack();
  }

  return (
    <BudgetEditorView
      scope={scope}
      initialValues={buildBudgetFormInput(
        budget ?? { period: 'month', anchorDate: today },
        initialLines,
      )}
      today={today}
      onSubmit={saveBudget}
      onDelete={budget && (() => deleteBudget(budget.id))}
    />
  );
}
