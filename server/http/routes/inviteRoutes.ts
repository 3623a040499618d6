import { INVITE_LIFETIME_MS } from '../../../domain/accounts/inputs';
import { RequestError } from '../../../domain/core/errors';
import { rowIdInputSchema } from '../../../domain/core/fields';
import { createId } from '../../../domain/core/ids';
import type { Actor } from '../../../domain/core/mutation';
import type { Store } from '../../../domain/core/store';
import { assertOwner, isAppUser } from '../../../domain/crew/persons';
import { MAX_APP_USER_COUNT, type Invite } from '../../../domain/crew/rows';
import { assertWritable } from '../../../domain/subscription/status';
import { createSixDigitCode } from '../../auth/secrets';
import type { ServerDependencies } from '../../dependencies';
import type { ApiRequest } from '../ApiRequest';
import type { Route } from '../router';

// Each open invite is one more code that a guess can match.
const MAX_OPEN_INVITE_COUNT = 20;
const MAX_CODE_ATTEMPT_COUNT = 5;

type InviteCode = Pick<Invite, 'code' | 'expiresAt'>;

async function insertInvite(
  store: Store,
  actor: Actor,
  invite: InviteCode,
  now: Date,
): Promise<void> {
  assertOwner(actor);
  assertWritable(actor.subscriptionStatus);
  const appUsers = (await store.listRows('persons')).filter(isAppUser);
  if (appUsers.length >= MAX_APP_USER_COUNT) {
    throw new RequestError(
      409,
      'household_full',
      `the household has ${MAX_APP_USER_COUNT} app users`,
    );
  }
  const openInvites = await store.listRows('invites', {
    usedBy: null,
    expiresAt: { gte: now.toISOString() },
  });
  if (openInvites.length >= MAX_OPEN_INVITE_COUNT) {
    throw new RequestError(
      409,
      'too_many_invites',
      `the household has ${MAX_OPEN_INVITE_COUNT} open invites`,
    );
  }
  await store.insertRows('invites', [
    {
      ...invite,
      id: createId(),
      householdId: actor.householdId,
      createdBy: actor.personId,
      usedBy: null,
    },
  ]);
}

export function createInviteRoutes({ storage }: ServerDependencies): Route[] {
  async function createInvite(request: ApiRequest): Promise<InviteCode> {
    const expiresAt = new Date(request.now.getTime() + INVITE_LIFETIME_MS).toISOString();
    for (let attemptCount = 1; ; attemptCount++) {
      const invite = { code: createSixDigitCode(), expiresAt };
      try {
        await storage.rows.runWrite(request.getCaller(), null, (store, actor) =>
          insertInvite(store, actor, invite, request.now),
        );
        return invite;
      } catch (error) {
        const isCodeInUse = error instanceof RequestError && error.code === 'already_exists';
        if (!isCodeInUse || attemptCount === MAX_CODE_ATTEMPT_COUNT) {
          throw error;
        }
      }
    }
  }

  async function revokeInvite(request: ApiRequest): Promise<void> {
    const caller = request.getCaller();
    const { id } = await request.readInput(rowIdInputSchema);
    await storage.rows.runWrite(caller, null, async (store, actor) => {
      assertOwner(actor);
      await store.deleteRows('invites', [id]);
    });
  }

  return [
    { method: 'POST', path: '/invites', handle: createInvite },
    { method: 'DELETE', path: '/invites/:id', handle: revokeInvite },
  ];
}
