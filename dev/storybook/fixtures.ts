import { deriveId } from '../../domain/core/ids';
import { createTables } from '../../domain/core/tables';
import { PERSON_DEFAULTS, type Person } from '../../domain/crew/rows';

/** A Monday. */
export const TODAY = '2027-01-11';
export const TIMEZONE = 'Australia/Sydney';
export const HOUSEHOLD_ID = deriveId('household');

export const LONG_TITLE =
  'Return the overdue library books and ask whether Bartholomew’s interlibrary loan has finally arrived';

function buildPerson(
  displayName: string,
  colorIndex: number,
  overrides: Partial<Person> = {},
): Person {
  return {
    ...PERSON_DEFAULTS,
    id: deriveId('person', displayName),
    householdId: HOUSEHOLD_ID,
    role: 'member',
    displayName,
    colorIndex,
    ...overrides,
  };
}

export const SAM = buildPerson('Sam', 0, { role: 'owner', hasEmail: true });
export const JO = buildPerson('Jo', 1);
export const MIA = buildPerson('Mia', 2);
export const LEO = buildPerson('Leo', 3, { role: 'managed', carerId: JO.id });
export const LONG_NAMED_PERSON = buildPerson('Great-aunt Wilhelmina Featherstonehaugh', 4);

export const CREW = [SAM, JO, MIA, LEO];
export const PERSONS = createTables({ persons: [...CREW, LONG_NAMED_PERSON] }).persons;

/** A listener for stories. */
export function ignoreEvent(): void {}

/** An asynchronous listener for stories. */
export async function ignoreSubmission(): Promise<void> {}
