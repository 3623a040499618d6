import { useActor, useTable, useToday } from '../../../sync/hooks';
import type { Viewer } from '../viewer';

export function useViewer(): Viewer {
  const { personId, timezone } = useActor();
  return { personId, timezone, persons: useTable('persons'), today: useToday() };
}
