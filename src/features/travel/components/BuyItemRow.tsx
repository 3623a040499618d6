import { memo, type ReactElement } from 'react';
import type { BuyItem } from '../../../../domain/travel/rows';
import { ChecklistRow } from '../../../components';
import { formatItemTitle } from '../describeTrip';

export interface BuyItemListeners {
  onBoughtChange: (id: string, done: boolean) => void;
  onOpen: (id: string) => void;
}

interface BuyItemRowProps extends BuyItemListeners {
  item: BuyItem;
  quantity: number;
  /** The trip or list that the item came from. */
  sourceName: string | undefined;
}

export const BuyItemRow = memo(function BuyItemRow({
  item,
  quantity,
  sourceName,
  onBoughtChange,
  onOpen,
}: BuyItemRowProps): ReactElement {
  return (
    <ChecklistRow
      title={formatItemTitle(item.text, quantity)}
      subtitle={sourceName}
      isChecked={item.done}
      isStruckThrough={item.done}
      onCheckedChange={done => onBoughtChange(item.id, done)}
      onOpen={() => onOpen(item.id)}
    />
  );
});
