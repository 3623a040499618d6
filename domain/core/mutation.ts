import type { z } from 'zod';
import type { PersonRole } from '../crew/rows';
import { getLocalDate } from '../dates/zonedTime';
import { assertWritable, isWritable, type SubscriptionStatus } from '../subscription/status';
import type { Store } from './store';

/** The signed-in person who makes a request. */
export interface Actor {
  householdId: string;
  personId: string;
  role: PersonRole;
  /** The zone that the person's phone last reported, or else the household's. */
  timezone: string;
  subscriptionStatus: SubscriptionStatus;
}

export interface MutationContext extends Actor {
  /** The instant of the edit on the phone. It must not decide access. */
  editedAt: string;
  /** The date of `editedAt` in `timezone`. */
  today: string;
}

/**
 * One write, executed unchanged on the phone and on the server. Each `:name` in `path` is a field
 * of the input. `inputSchema` must accept its own output, because the outbox sends parsed input.
 */
export interface Mutation<Schema extends z.ZodType<object> = z.ZodType<object>> {
  method: 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  inputSchema: Schema;
  execute(store: Store, context: MutationContext, input: z.output<Schema>): Promise<void>;
  isAllowedWhenReadOnly?: true;
  /** Unsharing only removes readers. It is allowed when read-only and waits for no failed edit. */
  isUnsharing?(store: Store, input: z.output<Schema>): Promise<boolean>;
}

/** Checks at compile time that `execute` accepts the output of `inputSchema`. */
export function defineMutation<Schema extends z.ZodType<object>>(
  mutation: Mutation<Schema>,
): Mutation<Schema> {
  return mutation;
}

export function createMutationContext(actor: Actor, editedAt: string): MutationContext {
  return { ...actor, editedAt, today: getLocalDate(editedAt, actor.timezone) };
}

/** Applies the subscription rule, then executes `mutation` on its parsed `input`. */
export async function applyMutation(
  mutation: Mutation,
  store: Store,
  context: MutationContext,
  input: object,
): Promise<void> {
  if (!isWritable(context.subscriptionStatus) && !mutation.isAllowedWhenReadOnly) {
    const isUnsharing = await mutation.isUnsharing?.(store, input);
    if (!isUnsharing) {
      assertWritable(context.subscriptionStatus);
    }
  }
  await mutation.execute(store, context, input);
}
