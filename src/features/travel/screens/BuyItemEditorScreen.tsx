import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingScreen } from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { useInitialRow, useMutate } from '../../../sync/hooks';
import { TextItemEditorView, type TextItemValues } from './TextItemEditor.view';

export function BuyItemEditorScreen({
  navigation,
  route,
}: ScreenProps<'BuyItemEditor'>): ReactElement {
  const { t } = useTranslation('travel');
  const mutate = useMutate();
  const id = route.params.itemId;
  const item = useInitialRow('buyItems', id);

  async function saveItem({ text }: TextItemValues): Promise<void> {
    if (text !== item?.text) {
      await mutate('updateBuyItem', { id, text });
    }
    navigation.goBack();
  }

  async function deleteItem(): Promise<void> {
    await mutate('deleteBuyItem', { id });
    navigation.goBack();
  }

  if (!item) {
    return <MissingScreen />;
  }
  return (
    <TextItemEditorView
      text={item.text}
      deleteMessage={t(
        item.packingItemId === null ? 'deleteMessage' : 'itemEditor.deleteLinkedMessage',
      )}
      onSubmit={saveItem}
      onDelete={deleteItem}
    />
  );
}
