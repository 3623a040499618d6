import { createForbiddenError, RequestError } from '../core/errors';
import type { Actor } from '../core/mutation';
import type { Store } from '../core/store';
import type { Tables } from '../core/tables';
import { getSubscriptionStatus } from '../subscription/status';
import type { Household, Person } from './rows';

/** An app user holds one of the household's seats. */
export function isAppUser(person: Person): boolean {
  return person.role !== 'managed' && person.removedAt === null;
}

export function isAloneInHousehold(persons: readonly Person[]): boolean {
  return persons.filter(isAppUser).length === 1;
}

export function getPersonTimezone(person: Person, household: Household): string {
  return person.timezone ?? household.timezone;
}

/** Returns null when `tables` lack the person or their household. */
export function findActor(tables: Tables, personId: string, now: Date): Actor | null {
  const person = tables.persons.get(personId);
  const household = person && tables.households.get(person.householdId);
  if (!person || !household) {
    return null;
  }
  return {
    householdId: household.id,
    personId,
    role: person.role,
    timezone: getPersonTimezone(person, household),
    subscriptionStatus: getSubscriptionStatus(household, now),
  };
}

export function assertOwner(actor: Actor): void {
  if (actor.role !== 'owner') {
    throw createForbiddenError(`role (${actor.role}) must be owner`);
  }
}

/** Throws unless every id in the input field `fieldName` is a current person of the household. */
export async function assertCurrentPersons(
  store: Store,
  fieldName: string,
  personIds: readonly string[],
): Promise<void> {
  if (personIds.length === 0) {
    return;
  }
  const persons = await store.listRows('persons', { id: { in: personIds }, removedAt: null });
  const unknownId = personIds.find(id => !persons.some(person => person.id === id));
  if (unknownId !== undefined) {
    throw new RequestError(
      400,
      'unknown_person',
      `${fieldName} (${unknownId}) is not in the household`,
    );
  }
}

export async function assertAppUser(
  store: Store,
  fieldName: string,
  personId: string,
): Promise<void> {
  const person = await store.getRow('persons', personId);
  if (person === null || !isAppUser(person)) {
    throw new RequestError(
      400,
      'unknown_person',
      `${fieldName} (${personId}) must be the Owner or a Member`,
    );
  }
}
