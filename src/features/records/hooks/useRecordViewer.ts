import { useActor, useTable, useToday } from '../../../sync/hooks';
import type { RecordViewer } from '../viewer';

export function useRecordViewer(): RecordViewer {
  const { personId, timezone } = useActor();
  return { personId, timezone, persons: useTable('persons'), today: useToday() };
}
