import { addEvent, buildTimedPeriod } from '../../../dev/harness/events';
import { JO, TIMEZONE } from '../../../dev/storybook/fixtures';
import { createId } from '../../core/ids';
import { MemoryHousehold } from '../../tasks/__tests__/MemoryHousehold';
import { listEventOccurrences } from '../occurrences';

const RANGE = { fromDate: '2027-01-01', toDate: '2027-12-31', timezone: TIMEZONE };

let household, id;

beforeEach(async () => {
  household = new MemoryHousehold();
  id = await addEvent(household, { title: 'Swim', rrule: 'FREQ=WEEKLY;INTERVAL=2;COUNT=3' });
});

function listDatedTitles() {
  return listEventOccurrences(household.listRows('events'), RANGE)
    .map(({ date, event }) => `${date.slice(5)} ${event.title}`)
    .sort();
}

function changeOnDate(date, changedFields, options = {}) {
  return household.mutate('changeEventOnDate', { id, date, changedFields }, options);
}

async function changeFromDate(date, changedFields) {
  const nextSeriesId = createId();
  await household.mutate('changeEventFromDate', { id, date, nextSeriesId, changedFields });
  return nextSeriesId;
}

describe('changing one date', () => {
  it('moves that date alone', async () => {
    await changeOnDate('2027-01-25', buildTimedPeriod('2027-01-27', '09:00', '10:00'));
    expect(listDatedTitles()).toEqual(['01-11 Swim', '01-27 Swim', '02-08 Swim']);
  });

  it('merges the changes of two persons', async () => {
    await changeOnDate('2027-01-25', buildTimedPeriod('2027-01-27', '09:00', '10:00'));
    await changeOnDate('2027-01-25', { title: 'Dive' }, { person: JO });
    expect(listDatedTitles()).toEqual(['01-11 Swim', '01-27 Dive', '02-08 Swim']);
  });

  it('refuses a date outside the rule', async () => {
    await expect(changeOnDate('2027-01-18', { title: 'Dive' })).rejects.toMatchObject({
      code: 'event_date_missing',
    });
  });

  it("refuses another person's change of visibility", async () => {
    await expect(
      changeOnDate('2027-01-25', { visibility: 'private' }, { person: JO }),
    ).rejects.toMatchObject({ status: 403 });
  });
});

describe('changing from a date', () => {
  it('keeps the phase and the total count', async () => {
    await changeFromDate('2027-01-18', { title: 'Dive' });
    expect(listDatedTitles()).toEqual(['01-11 Swim', '01-25 Dive', '02-08 Dive']);
  });

  it('keeps a later date deleted', async () => {
    await household.mutate('deleteEventOnDate', { id, date: '2027-02-08' });
    await changeFromDate('2027-01-25', { title: 'Dive' });
    expect(listDatedTitles()).toEqual(['01-11 Swim', '01-25 Dive']);
  });

  it('passes later exceptions to the new series', async () => {
    await changeOnDate('2027-02-08', { title: 'Carnival' });
    await household.mutate('deleteEvent', {
      id: await changeFromDate('2027-01-25', { title: 'Dive' }),
    });
    expect(listDatedTitles()).toEqual(['01-11 Swim']);
  });
});

describe('changing the whole series', () => {
  it('renames each exception that has no title of its own', async () => {
    await changeOnDate('2027-01-25', { note: 'Bring fins' });
    await changeOnDate('2027-02-08', { title: 'Carnival' });
    await household.mutate('updateEvent', { id, title: 'Dive' });
    expect(listDatedTitles()).toEqual(['01-11 Dive', '01-25 Dive', '02-08 Carnival']);
  });

  it('copies no private title to an exception that others read', async () => {
    await changeOnDate('2027-01-25', { note: 'Bring fins' }, { person: JO });
    await household.mutate('updateEvent', { id, title: 'Physio', visibility: 'private' });
    expect(listDatedTitles()).toEqual(['01-11 Physio', '01-25 Swim', '02-08 Physio']);
  });
});

describe('deleting', () => {
  it('from a date also removes later exceptions', async () => {
    await changeOnDate('2027-02-08', { title: 'Carnival' });
    await household.mutate('deleteEventFromDate', { id, date: '2027-01-25' });
    expect(listDatedTitles()).toEqual(['01-11 Swim']);
  });

  it('from a date after the end does not extend the series', async () => {
    await household.mutate('deleteEventFromDate', { id, date: '2027-06-01' });
    expect(listDatedTitles()).toHaveLength(3);
  });

  it('every date removes the row', async () => {
    for (const date of ['2027-01-25', '2027-01-11', '2027-02-08']) {
      await household.mutate('deleteEventOnDate', { id, date });
    }
    expect(household.listRows('events')).toEqual([]);
  });
});
