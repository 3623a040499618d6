import type { Store } from '../core/store';
import type { Table } from '../core/tables';
import type { Task } from './rows';

/** Lists a series' versions from first to last. An unknown `seriesId` has none. */
export function listVersions(tasks: Table<'tasks'>, seriesId: string): Task[] {
  const versions: Task[] = [];
  let version = tasks.get(seriesId);
  while (version !== undefined) {
    versions.push(version);
    version = version.nextVersionId === null ? undefined : tasks.get(version.nextVersionId);
  }
  return versions;
}

export async function loadVersions(store: Store, seriesId: string): Promise<Task[]> {
  const versions = await store.listRows('tasks', { seriesId });
  return listVersions(new Map(versions.map(version => [version.id, version])), seriesId);
}

export function getVersionOn(versions: readonly Task[], date: string): Task {
  const version = versions.find(({ supersededOn }) => supersededOn === null || date < supersededOn);
  if (version === undefined) {
    throw new Error('versions must end with a version whose supersededOn is null');
  }
  return version;
}

/** The date on which `version` replaces its predecessor, or null for the first version. */
export function getEffectiveDate(versions: readonly Task[], version: Task): string | null {
  return versions.find(({ nextVersionId }) => nextVersionId === version.id)?.supersededOn ?? null;
}
