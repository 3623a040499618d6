import { RequestError } from '../../../domain/core/errors';
import { createId } from '../../../domain/core/ids';
import { requireRow, type Store } from '../../../domain/core/store';
import { isAppUser } from '../../../domain/crew/persons';
import {
  MAX_APP_USER_COUNT,
  PERSON_DEFAULTS,
  type Invite,
  type Person,
} from '../../../domain/crew/rows';
import type { HouseholdStorage } from '../../../server/storage';
import { buildAccount, type MemoryAccount, type MemoryState } from './MemoryState';

function findInvite(state: MemoryState, code: string): Invite {
  const invites = [...state.households.values()].flatMap(household => [
    ...household.tables.invites.values(),
  ]);
  const invite = invites.find(candidate => candidate.code === code);
  if (invite === undefined) {
    throw new RequestError(404, 'invite_not_found', 'code matches no invite');
  }
  return invite;
}

async function assertJoinable(store: Store, invite: Invite, now: Date): Promise<void> {
  if (invite.usedBy !== null) {
    throw new RequestError(409, 'invite_used', 'code was already used');
  }
  if (new Date(invite.expiresAt) <= now) {
    throw new RequestError(409, 'invite_expired', 'code has expired');
  }
  if ((await store.listRows('persons')).filter(isAppUser).length >= MAX_APP_USER_COUNT) {
    throw new RequestError(
      409,
      'household_full',
      `the household has ${MAX_APP_USER_COUNT} app users`,
    );
  }
}

async function addAppUser(
  store: Store,
  account: MemoryAccount,
  fields: Pick<Person, 'householdId' | 'role' | 'displayName'>,
): Promise<void> {
  if (account.householdId !== null) {
    throw new RequestError(409, 'already_in_household', 'the account already has a household');
  }
  const colorIndex = (await store.listRows('persons')).length;
  await store.insertRows('persons', [
    { ...PERSON_DEFAULTS, ...fields, id: account.personId, authUserId: account.id, colorIndex },
  ]);
  account.householdId = fields.householdId;
}

/** Stand-ins for the `SECURITY DEFINER` functions. */
export function createMemoryHouseholds(state: MemoryState): HouseholdStorage {
  return {
    async createHousehold(caller, { displayName, ...fields }) {
      const account = state.getAccount(caller);
      const householdId = createId();
      await state.writeHousehold(householdId, async store => {
        await store.insertRows('households', [
          {
            ...fields,
            id: householdId,
            householdId,
            ownerId: account.personId,
            subscriptionStatus: 'none',
            subscriptionExpiresAt: null,
          },
        ]);
        await addAppUser(store, account, { householdId, role: 'owner', displayName });
      });
      return account.personId;
    },

    async joinHousehold({ code, displayName, session, isNewAccount }) {
      const account = isNewAccount ? buildAccount(null) : state.getAccount(session);
      const { id: inviteId, householdId } = findInvite(state, code);
      await state.writeHousehold(householdId, async store => {
        await assertJoinable(store, await requireRow(store, 'invites', inviteId), session.now);
        await addAppUser(store, account, { householdId, role: 'member', displayName });
        await store.updateRow('invites', inviteId, { usedBy: account.personId });
        const { ownerId } = await requireRow(store, 'households', householdId);
        await store.insertRows('notifications', [
          {
            id: createId(),
            householdId,
            recipientId: ownerId,
            kind: 'memberJoined',
            sourceId: account.personId,
            deliveredAt: session.now.toISOString(),
            readAt: null,
          },
        ]);
      });
      if (isNewAccount) {
        state.sessionsByTokenHash.set(session.tokenHash, { ...session, account });
      }
      return account.personId;
    },

    async setSubscription(caller, subscription) {
      const { householdId } = state.getActor(caller);
      await state.writeHousehold(householdId, store =>
        store.updateRow('households', householdId, subscription),
      );
    },
  };
}
