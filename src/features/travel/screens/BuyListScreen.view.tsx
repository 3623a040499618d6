import { faBasketShopping } from '@fortawesome/free-solid-svg-icons/faBasketShopping';
import { faBroom } from '@fortawesome/free-solid-svg-icons/faBroom';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { compareItemOrder } from '../../../../domain/checklists/checklist';
import type { Table } from '../../../../domain/core/tables';
import type { BuyItem } from '../../../../domain/travel/rows';
import {
  AddItemRow,
  Button,
  CardList,
  EmptyState,
  PageTitle,
  RowGroup,
  Screen,
} from '../../../components';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import { BuyItemRow, type BuyItemListeners } from '../components/BuyItemRow';

interface BuyListViewProps extends BuyItemListeners {
  items: readonly BuyItem[];
  trips: Table<'trips'>;
  packingItems: Table<'packingItems'>;
  onAdd: (texts: string[]) => Promise<void>;
  onClearBought: (ids: string[]) => void;
}

export function BuyListView({
  items,
  trips,
  packingItems,
  onAdd,
  onClearBought,
  ...listeners
}: BuyListViewProps): ReactElement {
  const { t } = useTranslation('travel');
  const isReadOnly = useIsReadOnly();
  // Latest first, so that a new item appears directly under the field that added it.
  const sortedItems = [...items].sort(compareItemOrder).reverse();
  const unboughtItems = sortedItems.filter(item => !item.done);
  const boughtItems = sortedItems.filter(item => item.done);

  function renderItem(item: BuyItem): ReactElement {
    const trip = item.sourceTripId === null ? undefined : trips.get(item.sourceTripId);
    const packingItem =
      item.packingItemId === null ? undefined : packingItems.get(item.packingItemId);
    return (
      <BuyItemRow
        item={item}
        quantity={packingItem?.quantity ?? 1}
        sourceName={trip?.name ?? (packingItem && t('packing.title'))}
        {...listeners}
      />
    );
  }

  return (
    <Screen title={t('buyList.title')}>
      <CardList
        hasTextInputs
        sections={[
          { key: 'unbought', items: unboughtItems },
          {
            key: 'bought',
            title: t('buyList.bought'),
            detail: t('itemCount', { count: boughtItems.length }),
            items: boughtItems,
          },
        ]}
        getItemKey={item => item.id}
        renderItem={renderItem}
        header={
          <>
            <PageTitle
              title={t('buyList.title')}
              subtitle={t('buyList.remaining', { count: unboughtItems.length })}
            />
            {!isReadOnly && (
              <RowGroup>
                <AddItemRow onAdd={onAdd} />
              </RowGroup>
            )}
          </>
        }
        emptyState={
          <EmptyState
            icon={faBasketShopping}
            message={t('buyList.empty')}
            detail={t('buyList.emptyDetail')}
          />
        }
        footer={
          boughtItems.length > 0 &&
          !isReadOnly && (
            <Button
              variant="secondary"
              icon={faBroom}
              label={t('buyList.clear')}
              onPress={() => onClearBought(boughtItems.map(item => item.id))}
            />
          )
        }
      />
    </Screen>
  );
}
