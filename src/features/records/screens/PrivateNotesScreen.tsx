import type { ReactElement } from 'react';
import { useAreaViewProps } from '../hooks/useAreaViewProps';
import { PrivateNotesView } from './PrivateNotesScreen.view';

export function PrivateNotesScreen(): ReactElement {
  return <PrivateNotesView {...useAreaViewProps('note')} />;
}
