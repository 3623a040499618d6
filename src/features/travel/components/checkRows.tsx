import { memo, type ReactElement } from 'react';
import { compareItemOrder } from '../../../../domain/checklists/checklist';
import type { CheckScope } from '../../../../domain/travel/checks';
import type { CheckItem, ChecklistName } from '../../../../domain/travel/rows';
import { ChecklistRow } from '../../../components';
import type { CheckActions } from '../hooks/useCheckActions';
import { buildAddRow, type MixedRow } from './MixedRowList';

interface CheckItemRowProps {
  item: CheckItem;
  actions: CheckActions;
}

const CheckItemRow = memo(function CheckItemRow({
  item,
  actions,
}: CheckItemRowProps): ReactElement {
  return (
    <ChecklistRow
      title={item.text}
      isChecked={item.done}
      onCheckedChange={done => actions.onCheckedChange(item.id, done)}
      onOpen={() => actions.onOpen(item.id)}
    />
  );
});

interface CheckRowOptions {
  scope: CheckScope;
  checklist: ChecklistName;
  actions: CheckActions;
  canAdd: boolean;
}

/** Builds the rows of one checklist from `scopeItems`, which can hold every checklist of the scope. */
export function buildCheckRows(
  scopeItems: readonly CheckItem[],
  { scope, checklist, actions, canAdd }: CheckRowOptions,
): MixedRow[] {
  const rows = scopeItems
    .filter(item => item.checklist === checklist)
    .sort(compareItemOrder)
    .map(item => ({ key: item.id, element: <CheckItemRow item={item} actions={actions} /> }));
  const addRow = buildAddRow(checklist, texts => actions.onAdd(scope, checklist, texts));
  return canAdd ? [...rows, addRow] : rows;
}
