import { createForbiddenError } from '../core/errors';
import type { Actor } from '../core/mutation';
import type { Table, Tables } from '../core/tables';
import { getSubscriptionStatus } from '../subscription/status';
import type { Household, Person } from './rows';

/** An app user holds one of the household's seats. */
export function isAppUser(person: Person): boolean {
  return person.role !== 'managed' && person.removedAt === null;
}

export function isAloneInHousehold(persons: readonly Person[]): boolean {
  return persons.filter(isAppUser).length === 1;
}

export function getPersonName(persons: Table<'persons'>, personId: string): string {
  return persons.get(personId)?.displayName ?? '';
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
