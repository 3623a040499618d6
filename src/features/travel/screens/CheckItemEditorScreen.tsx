import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasTemplate } from '../../../../domain/travel/checks';
import { MissingScreen } from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { useInitialRow, useMutate, useRows } from '../../../sync/hooks';
import { TextItemEditorView, type TextItemValues } from './TextItemEditor.view';

export function CheckItemEditorScreen({
  navigation,
  route,
}: ScreenProps<'CheckItemEditor'>): ReactElement {
  const { t } = useTranslation('travel');
  const mutate = useMutate();
  const checkItems = useRows('checkItems');
  const id = route.params.itemId;
  const item = useInitialRow('checkItems', id);

  async function saveItem({ text, shouldKeep }: TextItemValues): Promise<void> {
    if (text !== item?.text) {
      await mutate('updateCheckItem', { id, text });
    }
    if (shouldKeep) {
      await mutate('keepCheckItem', { id });
    }
    navigation.goBack();
  }

  async function deleteItem(): Promise<void> {
    await mutate('deleteCheckItem', { id });
    navigation.goBack();
  }

  if (!item) {
    return <MissingScreen />;
  }
  const canKeep = item.tripId !== null && !hasTemplate(item, checkItems);
  const setup = t(`setups.${item.setupType}`).toLowerCase();
  return (
    <TextItemEditorView
      text={item.text}
      keepLabel={canKeep ? t('itemEditor.keepForSetup', { setup }) : undefined}
      deleteMessage={t(
        item.tripId === null ? 'itemEditor.deleteTemplateMessage' : 'itemEditor.deleteCopyMessage',
      )}
      onSubmit={saveItem}
      onDelete={deleteItem}
    />
  );
}
