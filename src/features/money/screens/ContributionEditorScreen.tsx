import type { ReactElement } from 'react';
import { pickChangedFields } from '../../../../domain/core/changedFields';
import { createId } from '../../../../domain/core/ids';
import { MissingScreen } from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { useInitialRow, useMutate, useToday } from '../../../sync/hooks';
import { PaymentEditorView, type PaymentValues } from './PaymentEditor.view';

export function ContributionEditorScreen({
  navigation,
  route,
}: ScreenProps<'ContributionEditor'>): ReactElement {
  const { goalId, isWithdrawal, contributionId } = route.params;
  const mutate = useMutate();
  const today = useToday();
  const goal = useInitialRow('savingsGoals', goalId);
  const contribution = useInitialRow('savingsContributions', contributionId);

  async function saveContribution(values: PaymentValues): Promise<void> {
    if (contribution) {
      await mutate('updateSavingsContribution', {
        id: contribution.id,
        ...pickChangedFields(contribution, values),
      });
    } else {
      await mutate('createSavingsContribution', {
        id: createId(),
        goalId,
        isWithdrawal,
        ...values,
      });
    }
    navigation.goBack();
  }

  async function deleteContribution(id: string): Promise<void> {
    await mutate('deleteSavingsContribution', { id });
    navigation.goBack();
  }

  if (goal === undefined) {
    return <MissingScreen />;
  }
  return (
    <PaymentEditorView
      kind={isWithdrawal ? 'withdrawal' : 'contribution'}
      subject={goal.name}
      initialValues={contribution}
      availableCents={
        isWithdrawal ? Math.max(0, goal.savedCents) + (contribution?.amountCents ?? 0) : undefined
      }
      today={today}
      onSubmit={saveContribution}
      onDelete={contribution && (() => deleteContribution(contribution.id))}
    />
  );
}
