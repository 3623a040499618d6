import { useState, type ReactElement } from 'react';
import { pickChangedFields } from '../../../../domain/core/changedFields';
import type { ScreenProps } from '../../../navigation/types';
import { useHousehold, useMutate } from '../../../sync/hooks';
import { HouseholdEditorView, type HouseholdDetails } from './HouseholdEditorScreen.view';

export function HouseholdEditorScreen({
  navigation,
}: ScreenProps<'HouseholdEditor'>): ReactElement {
  const mutate = useMutate();
  const [initialValues] = useState(useHousehold());

  async function saveDetails(values: HouseholdDetails): Promise<void> {
    await mutate('updateHousehold', pickChangedFields(initialValues, values));
    navigation.goBack();
  }

  return <HouseholdEditorView initialValues={initialValues} onSubmit={saveDetails} />;
}
