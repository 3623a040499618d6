import type { ReactElement } from 'react';
import { pickChangedFields } from '../../../../domain/core/changedFields';
import { createId } from '../../../../domain/core/ids';
import type { ScreenProps } from '../../../navigation/types';
import { useInitialRow, useMutate } from '../../../sync/hooks';
import { RegularStayEditorView, type RegularStayValues } from './RegularStayEditorScreen.view';

export function RegularStayEditorScreen({
  navigation,
  route,
}: ScreenProps<'RegularStayEditor'>): ReactElement {
  const mutate = useMutate();
  const stay = useInitialRow('regularStays', route.params.stayId);

  async function saveStay(values: RegularStayValues): Promise<void> {
    if (stay) {
      await mutate('updateRegularStay', { id: stay.id, ...pickChangedFields(stay, values) });
      navigation.goBack();
    } else {
      const stayId = createId();
      await mutate('createRegularStay', { id: stayId, ...values });
      navigation.replace('RegularStay', { stayId });
    }
  }

  async function deleteStay(id: string): Promise<void> {
    await mutate('deleteRegularStay', { id });
    navigation.popTo('RegularStays');
  }

  return (
    <RegularStayEditorView
      initialValues={stay ?? { name: '', frequency: '' }}
      onSubmit={saveStay}
      onDelete={stay && (() => deleteStay(stay.id))}
    />
  );
}
