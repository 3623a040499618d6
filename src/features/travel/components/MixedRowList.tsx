import type { ReactElement, ReactNode } from 'react';
import { AddItemRow, CardList, type CardSection } from '../../../components';

/** The key is not the element's own, because a keyed element cannot be recycled. */
export interface MixedRow {
  key: string;
  element: ReactElement;
}

interface MixedRowListProps {
  sections: CardSection<MixedRow>[];
  header: ReactNode;
  emptyState?: ReactNode;
  footer?: ReactNode;
}

export function buildAddRow(listKey: string, onAdd: (texts: string[]) => Promise<void>): MixedRow {
  // Typed text must stay with its list when the row is recycled.
  return { key: 'add', element: <AddItemRow key={listKey} onAdd={onAdd} /> };
}

/** A virtualised list whose cards hold rows of several kinds. */
export function MixedRowList(props: MixedRowListProps): ReactElement {
  return (
    <CardList
      hasTextInputs
      {...props}
      getItemKey={row => row.key}
      renderItem={row => row.element}
    />
  );
}
