import { RequestError } from '../../../domain/core/errors';
import { createId } from '../../../domain/core/ids';
import { createMutationContext } from '../../../domain/core/mutation';
import { requireRow } from '../../../domain/core/store';
import { assertOwner, isAloneInHousehold } from '../../../domain/crew/persons';
import { transferResponsibilities, type RemovePersonInput } from '../../../domain/crew/removal';
import type { Caller, MembershipStorage } from '../../../server/storage';
import type { MemoryState } from './MemoryState';
import { insertNotice, moveAccount } from './moveAccount';

export function createMemoryMembership(state: MemoryState): MembershipStorage {
  function removePerson(caller: Caller, input: RemovePersonInput): Promise<void> {
    return state.writeHouseholds(async openStore => {
      const actor = state.getActor(caller);
      const now = caller.now.toISOString();
      const store = openStore(actor.householdId);
      await transferResponsibilities(store, createMutationContext(actor, now), input);
      const account = state.accountsByPersonId.get(input.id);
      const { role, displayName } = await requireRow(store, 'persons', input.id);
      if (role === 'managed' || account === undefined) {
        await store.updateRow('persons', input.id, { removedAt: now });
        return;
      }
      const household = await requireRow(store, 'households', actor.householdId);
      const householdId = createId();
      await openStore(householdId).insertRows('households', [
        {
          ...household,
          id: householdId,
          householdId,
          name: `${displayName}’s household`,
          ownerId: input.id,
          subscriptionStatus: 'grace',
          subscriptionExpiresAt: now,
        },
      ]);
      await moveAccount(
        openStore,
        account,
        { householdId, role: 'owner', displayName },
        caller.now,
      );
      const notice =
        input.id === actor.personId
          ? ({
              householdId: household.id,
              recipientId: household.ownerId,
              kind: 'memberLeft',
            } as const)
          : ({ householdId, recipientId: input.id, kind: 'removedFromHousehold' } as const);
      await insertNotice(
        openStore(notice.householdId),
        { ...notice, sourceId: input.id },
        caller.now,
      );
    });
  }

  return {
    removePerson,

    async transferOwnership(caller, personId) {
      const actor = state.getActor(caller);
      const { householdId } = actor;
      assertOwner(actor);
      await state.writeHousehold(householdId, async store => {
        const members = await store.listRows('persons', {
          id: personId,
          role: 'member',
          removedAt: null,
        });
        if (members.length === 0) {
          throw new RequestError(400, 'unknown_person', `personId (${personId}) must be a Member`);
        }
        await store.updateRow('persons', personId, { role: 'owner' });
        await store.updateRow('persons', actor.personId, { role: 'member' });
        await store.updateRow('households', householdId, { ownerId: personId });
        await insertNotice(
          store,
          {
            householdId,
            recipientId: personId,
            kind: 'ownershipReceived',
            sourceId: actor.personId,
          },
          caller.now,
        );
      });
    },

    async deleteAccount(caller) {
      const account = state.getAccount(caller);
      const { householdId, personId } = account;
      if (
        householdId !== null &&
        !isAloneInHousehold([...state.getHousehold(householdId).tables.persons.values()])
      ) {
        await removePerson(caller, { id: personId, successorId: null });
      }
      state.deleteAccount(account);
    },
  };
}
