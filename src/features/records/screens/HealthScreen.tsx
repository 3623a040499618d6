import { useState, type ReactElement } from 'react';
import { useRows } from '../../../sync/hooks';
import { useAreaViewProps } from '../hooks/useAreaViewProps';
import { HealthView, type HealthKind } from './HealthScreen.view';

export function HealthScreen(): ReactElement {
  const [kind, setKind] = useState<HealthKind>('health');
  return (
    <HealthView
      {...useAreaViewProps('health')}
      doses={useRows('medicationDoses')}
      kind={kind}
      onSelectKind={setKind}
    />
  );
}
