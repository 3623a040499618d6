import { z } from 'zod';
import { hasFields } from '../core/changedFields';
import { createForbiddenError, createLimitReachedError } from '../core/errors';
import { idSchema, timeSchema, titleSchema, unsetFieldSchema } from '../core/fields';
import { defineMutation, type MutationContext } from '../core/mutation';
import { requireRow, type Store } from '../core/store';
import { assertWritable } from '../subscription/status';
import { assertAppUser } from './personIds';
import { assertOwner } from './persons';
import { PERSON_DEFAULTS, personSchema } from './rows';

const MAX_MANAGED_PERSON_COUNT = 30;

const createManagedPersonInputSchema = z.object({
  id: idSchema,
  role: z.literal('managed').default('managed'),
  displayName: titleSchema,
  /** Defaults to the Owner. */
  carerId: idSchema.nullable().default(null),
  quietStart: timeSchema.default(PERSON_DEFAULTS.quietStart),
  quietEnd: timeSchema.default(PERSON_DEFAULTS.quietEnd),
  allowImportant: z.boolean().default(PERSON_DEFAULTS.allowImportant),
  authUserId: unsetFieldSchema,
  pushToken: unsetFieldSchema,
});

const updatePersonInputSchema = personSchema
  .pick({
    displayName: true,
    quietStart: true,
    quietEnd: true,
    allowImportant: true,
    pushToken: true,
    timezone: true,
  })
  .partial()
  .extend({ id: idSchema, carerId: idSchema.optional() })
  .strict();

async function createManagedPerson(
  store: Store,
  context: MutationContext,
  input: z.output<typeof createManagedPersonInputSchema>,
): Promise<void> {
  assertOwner(context);
  const carerId = input.carerId ?? context.personId;
  await assertAppUser(store, 'carerId', carerId);
  const persons = await store.listRows('persons');
  const managedCount = persons.filter(
    person => person.role === 'managed' && !person.removedAt,
  ).length;
  if (managedCount >= MAX_MANAGED_PERSON_COUNT) {
    throw createLimitReachedError(
      `a household has at most ${MAX_MANAGED_PERSON_COUNT} managed persons`,
    );
  }
  await store.insertRows('persons', [
    {
      ...PERSON_DEFAULTS,
      ...input,
      householdId: context.householdId,
      carerId,
      colorIndex: persons.length,
    },
  ]);
}

async function updatePerson(
  store: Store,
  context: MutationContext,
  { id, ...changes }: z.output<typeof updatePersonInputSchema>,
): Promise<void> {
  const person = await requireRow(store, 'persons', id);
  const { displayName, carerId, ...reminderSettings } = changes;
  if (person.role === 'managed') {
    assertOwner(context);
    if (hasFields(reminderSettings)) {
      throw createForbiddenError(`person ${id} is managed and has no reminder settings`);
    }
  } else if (id !== context.personId) {
    throw createForbiddenError(`person ${id} is neither the caller nor managed`);
  } else if (carerId !== undefined) {
    throw createForbiddenError(`carerId (${carerId}) applies only to a managed person`);
  }
  // Reminders keep working after the subscription lapses, so only their settings stay writable.
  if (displayName !== undefined || carerId !== undefined) {
    assertWritable(context.subscriptionStatus);
  }
  if (carerId !== undefined) {
    await assertAppUser(store, 'carerId', carerId);
  }
  await store.updateRow('persons', id, changes);
}

export const crewMutations = {
  createManagedPerson: defineMutation({
    method: 'POST',
    path: '/persons',
    inputSchema: createManagedPersonInputSchema,
    execute: createManagedPerson,
  }),
  updatePerson: defineMutation({
    method: 'PATCH',
    path: '/persons/:id',
    inputSchema: updatePersonInputSchema,
    execute: updatePerson,
    isAllowedWhenReadOnly: true,
  }),
};
