import { useState, type ReactElement } from 'react';
import { useAreaViewProps } from '../hooks/useAreaViewProps';
import { RecordsView, type CategoryFilter } from './RecordsScreen.view';

export function RecordsScreen(): ReactElement {
  const [filter, setFilter] = useState<CategoryFilter>('all');
  return (
    <RecordsView {...useAreaViewProps('records')} filter={filter} onSelectFilter={setFilter} />
  );
}
