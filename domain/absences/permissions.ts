import { createForbiddenError } from '../core/errors';
import type { Actor } from '../core/mutation';
import { requireRow, type Store } from '../core/store';
import type { Person } from '../crew/rows';

export function canEditAbsence(absentPerson: Person, actor: Actor): boolean {
  return (
    actor.role === 'owner' ||
    absentPerson.id === actor.personId ||
    absentPerson.carerId === actor.personId
  );
}

export async function assertAbsenceEditable(
  store: Store,
  actor: Actor,
  personId: string,
): Promise<void> {
  if (!canEditAbsence(await requireRow(store, 'persons', personId), actor)) {
    throw createForbiddenError(
      `an absence of personId (${personId}) is editable only by that person, their carer or the Owner`,
    );
  }
}
