import type { Table } from '../../../domain/core/tables';
import { isAppUser } from '../../../domain/crew/persons';
import type { Person } from '../../../domain/crew/rows';
import { canEditRecord } from '../../../domain/records/permissions';
import type { Audience, RecordRow } from '../../../domain/records/rows';

/** The signed-in person, and what a view needs to describe a record to them. */
export interface RecordViewer {
  personId: string;
  persons: Table<'persons'>;
  today: string;
  timezone: string;
}

function listPersons({ persons }: RecordViewer): Person[] {
  return [...persons.values()].sort((left, right) => left.colorIndex - right.colorIndex);
}

export function listOtherAppUsers(viewer: RecordViewer): Person[] {
  return listPersons(viewer).filter(person => isAppUser(person) && person.id !== viewer.personId);
}

/** Omits the removed persons that `sharedWith` can still name. */
export function listRecipients(viewer: RecordViewer, { sharedWith }: Audience): Person[] {
  return listOtherAppUsers(viewer).filter(person => sharedWith.includes(person.id));
}

export function listPersonsInCare(viewer: RecordViewer): Person[] {
  return listPersons(viewer).filter(person => person.carerId === viewer.personId);
}

export function canViewerEdit(viewer: RecordViewer, record: RecordRow): boolean {
  return canEditRecord(record, viewer.personId, viewer.persons.get(record.ownerId));
}
