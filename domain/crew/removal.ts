import { z } from 'zod';
import { createInvalidInputError, createNotFoundError, RequestError } from '../core/errors';
import { idSchema } from '../core/fields';
import type { MutationContext } from '../core/mutation';
import { requireRow, type Store } from '../core/store';
import { transferTasks } from '../tasks/transferTasks';
import { removeTraveller } from '../travel/removeTraveller';
import { assertAppUser } from './personIds';
import { assertOwner } from './persons';

export const removePersonInputSchema = z.object({
  id: idSchema,
  /** Defaults to the Owner. */
  successorId: idSchema.nullable().default(null),
});
export type RemovePersonInput = z.output<typeof removePersonInputSchema>;

/**
 * Checks that the caller may remove the person, then transfers their tasks and managed Crew to the
 * successor. A Member can remove only themselves, and only the Owner chooses a successor.
 */
export async function transferResponsibilities(
  store: Store,
  context: MutationContext,
  input: RemovePersonInput,
): Promise<void> {
  if (input.id !== context.personId || input.successorId !== null) {
    assertOwner(context);
  }
  const person = await requireRow(store, 'persons', input.id);
  if (person.removedAt !== null) {
    throw createNotFoundError('persons', person.id);
  }
  if (person.role === 'owner') {
    throw new RequestError(
      409,
      'ownership_transfer_required',
      `person ${person.id} must first transfer ownership`,
    );
  }
  const successorId =
    input.successorId ?? (await requireRow(store, 'households', context.householdId)).ownerId;
  if (successorId === person.id) {
    throw createInvalidInputError(`successorId (${successorId}) must differ from id`);
  }
  await assertAppUser(store, 'successorId', successorId);

  await transferTasks(store, context, { personId: person.id, successorId });
  await removeTraveller(store, person.id, context.today);
  for (const managedPerson of await store.listRows('persons', { carerId: person.id })) {
    await store.updateRow('persons', managedPerson.id, { carerId: successorId });
  }
}
