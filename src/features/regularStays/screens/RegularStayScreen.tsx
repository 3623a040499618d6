import { useState, type ReactElement } from 'react';
import { createId } from '../../../../domain/core/ids';
import type { RegularStayItem, StayDirection } from '../../../../domain/regularStays/rows';
import { buildStayLists, listReorderedIds } from '../../../../domain/regularStays/stayLists';
import { MissingScreen, showErrorToast } from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { useMutate, useRow, useRows } from '../../../sync/hooks';
import { StayItemSheet } from '../components/StayItemSheet';
import { RegularStayView } from './RegularStayScreen.view';

export function RegularStayScreen({ navigation, route }: ScreenProps<'RegularStay'>): ReactElement {
  const { stayId } = route.params;
  const mutate = useMutate();
  const stay = useRow('regularStays', stayId);
  const lists = buildStayLists(useRows('regularStayItems'), stayId);
  const [direction, setDirection] = useState<StayDirection>('going');
  const [openItemId, setOpenItemId] = useState<string | null>(null);

  async function addItems(texts: string[]): Promise<void> {
    for (const text of texts) {
      await mutate('createRegularStayItem', { id: createId(), stayId, direction, text });
    }
  }

  async function renameItem(item: RegularStayItem, text: string): Promise<void> {
    if (text !== item.text) {
      await mutate('updateRegularStayItem', { id: item.id, text });
    }
    setOpenItemId(null);
  }

  async function deleteItem({ id }: RegularStayItem): Promise<void> {
    await mutate('deleteRegularStayItem', { id });
    setOpenItemId(null);
  }

  function moveItem(item: RegularStayItem, targetIndex: number): void {
    const itemIds = listReorderedIds(lists[direction], item.id, targetIndex);
    mutate('reorderRegularStayItems', { id: stayId, itemIds }).catch(showErrorToast);
  }

  if (stay === undefined) {
    return <MissingScreen />;
  }
  return (
    <>
      <RegularStayView
        stay={stay}
        lists={lists}
        direction={direction}
        onSelectDirection={setDirection}
        onCheckedChange={({ id }, checked) =>
          void mutate('updateRegularStayItem', { id, checked }).catch(showErrorToast)
        }
        onOpenItem={setOpenItemId}
        onAddItems={addItems}
        onCopyGoingItems={() => void mutate('copyGoingItems', { id: stayId }).catch(showErrorToast)}
        onStartNextVisit={() => void mutate('startNextVisit', { id: stayId }).catch(showErrorToast)}
        onEditStay={() => navigation.navigate('RegularStayEditor', { stayId })}
      />
      <StayItemSheet
        itemId={openItemId}
        items={lists[direction]}
        onRename={renameItem}
        onMove={moveItem}
        onDelete={deleteItem}
        onClose={() => setOpenItemId(null)}
      />
    </>
  );
}
