import type { ReactElement } from 'react';
import { pickChangedFields } from '../../../../domain/core/changedFields';
import { listPackingCategories } from '../../../../domain/travel/packing';
import type { PackingItem } from '../../../../domain/travel/rows';
import { MissingScreen } from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { useCrew, useInitialRow, useMutate, useRows } from '../../../sync/hooks';
import { PackingItemEditorView, type PackingItemValues } from './PackingItemEditorScreen.view';

export function PackingItemEditorScreen({
  navigation,
  route,
}: ScreenProps<'PackingItemEditor'>): ReactElement {
  const mutate = useMutate();
  const crew = useCrew();
  const id = route.params.itemId;
  const item = useInitialRow('packingItems', id);
  const permanentItem = useInitialRow('packingItems', item?.permanentItemId ?? undefined);
  const categories = listPackingCategories(useRows('packingItems'));

  async function saveItem(
    initialItem: PackingItem,
    { shouldKeep, ...values }: PackingItemValues,
  ): Promise<void> {
    // Typing "kitchen" must not start a second section beside "Kitchen".
    const category =
      categories.find(name => name.toLowerCase() === values.category.toLowerCase()) ??
      values.category;
    await mutate('updatePackingItem', {
      id,
      ...pickChangedFields(initialItem, { ...values, category }),
    });
    if (shouldKeep) {
      await mutate('keepPackingItem', { id });
    }
    navigation.goBack();
  }

  async function deleteItem(): Promise<void> {
    await mutate('deletePackingItem', { id });
    navigation.goBack();
  }

  if (!item) {
    return <MissingScreen />;
  }
  return (
    <PackingItemEditorView
      item={item}
      canKeep={!item.permanent && !permanentItem}
      categories={categories}
      crew={crew}
      onSubmit={values => saveItem(item, values)}
      onDelete={deleteItem}
    />
  );
}
