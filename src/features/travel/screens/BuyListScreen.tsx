import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createId } from '../../../../domain/core/ids';
import { MAX_CLEARED_ITEM_COUNT } from '../../../../domain/travel/buyMutations';
import { requestConfirmation, showErrorToast } from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { useMutate, useRows, useTable } from '../../../sync/hooks';
import { BuyListView } from './BuyListScreen.view';

export function BuyListScreen({ navigation }: ScreenProps<'BuyList'>): ReactElement {
  const { t } = useTranslation('travel');
  const mutate = useMutate();
  const setBought = useCallback(
    (id: string, done: boolean) => void mutate('updateBuyItem', { id, done }).catch(showErrorToast),
    [mutate],
  );
  const openItem = useCallback(
    (itemId: string) => navigation.navigate('BuyItemEditor', { itemId }),
    [navigation],
  );

  async function addItems(texts: string[]): Promise<void> {
    // The list shows the latest item first, so adding in reverse keeps a pasted list's order.
    for (const text of [...texts].reverse()) {
      await mutate('createBuyItem', { id: createId(), text });
    }
  }

  async function clearBoughtItems(boughtIds: string[]): Promise<void> {
    const ids = boughtIds.slice(0, MAX_CLEARED_ITEM_COUNT);
    const isConfirmed = await requestConfirmation({
      title: t('buyList.clearTitle', { count: ids.length }),
      message: t('buyList.clearMessage'),
      confirmLabel: t('buyList.clear'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await mutate('clearBoughtItems', { ids });
    }
  }

  return (
    <BuyListView
      items={useRows('buyItems')}
      trips={useTable('trips')}
      packingItems={useTable('packingItems')}
      onAdd={addItems}
      onBoughtChange={setBought}
      onOpen={openItem}
      onClearBought={ids => void clearBoughtItems(ids).catch(showErrorToast)}
    />
  );
}
