import { createForbiddenError } from '../core/errors';
import type { Actor } from '../core/mutation';
import { requireRow, type Store } from '../core/store';
import type { Person } from '../crew/rows';
import type { Task } from './rows';

export function canEditTask(task: Task, actor: Actor, persons: readonly Person[]): boolean {
  return (
    actor.role === 'owner' ||
    task.createdBy === actor.personId ||
    persons.some(
      person => person.carerId === actor.personId && task.assigneeIds.includes(person.id),
    )
  );
}

export async function requireEditableTask(store: Store, actor: Actor, id: string): Promise<Task> {
  const task = await requireRow(store, 'tasks', id);
  if (!canEditTask(task, actor, await store.listRows('persons'))) {
    throw createForbiddenError(
      `task ${id} is editable only by its creator, an assignee's carer or the Owner`,
    );
  }
  return task;
}
