import type { ReactElement } from 'react';
import { pickChangedFields } from '../../../../domain/core/changedFields';
import { createId } from '../../../../domain/core/ids';
import type { ScreenProps } from '../../../navigation/types';
import { useInitialRow, useMutate } from '../../../sync/hooks';
import { useMoneyViewer } from '../hooks/useMoneyViewer';
import { describeRepayment } from '../describeMoney';
import { PaymentEditorView, type PaymentValues } from './PaymentEditor.view';

export function RepaymentEditorScreen({
  navigation,
  route,
}: ScreenProps<'RepaymentEditor'>): ReactElement {
  const { debt, repaymentId } = route.params;
  const mutate = useMutate();
  const viewer = useMoneyViewer();
  const repayment = useInitialRow('repayments', repaymentId);
  const personIds = { paidBy: debt.debtorId, paidTo: debt.creditorId };

  async function saveRepayment(values: PaymentValues): Promise<void> {
    if (repayment) {
      await mutate('updateRepayment', {
        id: repayment.id,
        ...pickChangedFields(repayment, values),
      });
    } else {
      await mutate('createRepayment', { id: createId(), ...personIds, ...values });
    }
    navigation.goBack();
  }

  async function deleteRepayment(id: string): Promise<void> {
    await mutate('deleteRepayment', { id });
    navigation.goBack();
  }

  return (
    <PaymentEditorView
      kind="repayment"
      subject={describeRepayment(personIds, viewer)}
      initialValues={repayment ?? { amountCents: debt.amountCents }}
      today={viewer.today}
      onSubmit={saveRepayment}
      onDelete={repayment && (() => deleteRepayment(repayment.id))}
    />
  );
}
