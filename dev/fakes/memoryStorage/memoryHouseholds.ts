import { RequestError } from '../../../domain/core/errors';
import { createId } from '../../../domain/core/ids';
import { deleteMatchingRows, requireRow, type Store } from '../../../domain/core/store';
import { isAloneInHousehold, isAppUser } from '../../../domain/crew/persons';
import { MAX_APP_USER_COUNT, type Invite } from '../../../domain/crew/rows';
import type { HouseholdStorage } from '../../../server/storage';
import { buildAccount, type MemoryState } from './MemoryState';
import { insertNotice, moveAccount } from './moveAccount';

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

function createAlreadyInHouseholdError(): RequestError {
  return new RequestError(409, 'already_in_household', 'the account already has a household');
}

/** Stand-ins for the `SECURITY DEFINER` functions. */
export function createMemoryHouseholds(state: MemoryState): HouseholdStorage {
  return {
    async createHousehold(caller, { displayName, ...fields }) {
      const account = state.getAccount(caller);
      const householdId = createId();
      await state.writeHouseholds(async openStore => {
        if (account.householdId !== null) {
          throw createAlreadyInHouseholdError();
        }
        await openStore(householdId).insertRows('households', [
          {
            ...fields,
            id: householdId,
            householdId,
            ownerId: account.personId,
            subscriptionStatus: 'none',
            subscriptionExpiresAt: null,
          },
        ]);
        await moveAccount(
          openStore,
          account,
          { householdId, role: 'owner', displayName },
          caller.now,
        );
      });
      return account.personId;
    },

    async joinHousehold({ code, displayName, session, isNewAccount }) {
      const account = isNewAccount ? buildAccount(null) : state.getAccount(session);
      const { id: inviteId, householdId } = findInvite(state, code);
      await state.writeHouseholds(async openStore => {
        const store = openStore(householdId);
        await assertJoinable(store, await requireRow(store, 'invites', inviteId), session.now);
        if (account.householdId !== null) {
          const previousStore = openStore(account.householdId);
          if (
            previousStore === store ||
            !isAloneInHousehold(await previousStore.listRows('persons'))
          ) {
            throw createAlreadyInHouseholdError();
          }
          await deleteMatchingRows(previousStore, 'invites', {});
        }
        await moveAccount(
          openStore,
          account,
          { householdId, role: 'member', displayName },
          session.now,
        );
        await store.updateRow('invites', inviteId, { usedBy: account.personId });
        const { ownerId } = await requireRow(store, 'households', householdId);
        await insertNotice(
          store,
          { householdId, recipientId: ownerId, kind: 'memberJoined', sourceId: account.personId },
          session.now,
        );
      });
      if (isNewAccount) {
        state.addSession(account, session);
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
