import type { ReactElement } from 'react';
import { useAreaViewProps } from '../hooks/useAreaViewProps';
import { LifePlansView } from './LifePlansScreen.view';

export function LifePlansScreen(): ReactElement {
  return <LifePlansView {...useAreaViewProps('lifeplan')} />;
}
