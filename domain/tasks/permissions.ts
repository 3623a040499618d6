import { createForbiddenError, createNotFoundError } from '../core/errors';
import type { Actor } from '../core/mutation';
import { requireRow, type Store } from '../core/store';
import type { Person } from '../crew/rows';
import type { Task } from './rows';
import type { StoredSeries } from './saveSeries';
import { loadVersions } from './series';

function findAuthorisingVersion(
  versions: readonly Task[],
  actor: Actor,
  persons: readonly Person[],
): Task | undefined {
  const managedPersons = persons.filter(person => person.carerId === actor.personId);
  return versions.find(
    version =>
      actor.role === 'owner' ||
      version.createdBy === actor.personId ||
      managedPersons.some(person => version.assigneeIds.includes(person.id)),
  );
}

export function canEditSeries(
  versions: readonly Task[],
  actor: Actor,
  persons: readonly Person[],
): boolean {
  return findAuthorisingVersion(versions, actor, persons)?.deletedOn === null;
}

/** Loads the series to which the version `id` belongs. */
export async function requireEditableSeries(
  store: Store,
  actor: Actor,
  id: string,
): Promise<StoredSeries> {
  const { seriesId, deletedOn } = await requireRow(store, 'tasks', id);
  if (deletedOn !== null) {
    throw createNotFoundError('tasks', id);
  }
  const versions = await loadVersions(store, seriesId);
  const authorisingVersion = findAuthorisingVersion(
    versions,
    actor,
    await store.listRows('persons'),
  );
  if (authorisingVersion === undefined) {
    throw createForbiddenError(
      `task ${id} is editable only by its creator, an assignee's carer or the Owner`,
    );
  }
  return { versions, authorisingVersionId: authorisingVersion.id };
}
