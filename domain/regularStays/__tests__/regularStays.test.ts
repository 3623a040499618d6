import { createId } from '../../core/ids';
import { MemoryHousehold } from '../../tasks/__tests__/MemoryHousehold';
import { buildStayLists, calculateListProgress, listReorderedIds } from '../stayLists';

const stayId = createId();

let household;

beforeEach(async () => {
  household = new MemoryHousehold();
  await household.mutate('createRegularStay', { id: stayId, name: 'Leo at Nan’s' });
});

async function createItem(text, direction = 'going') {
  const id = createId();
  await household.mutate('createRegularStayItem', { id, stayId, direction, text });
  return id;
}

function getStayLists() {
  return buildStayLists(household.listRows('regularStayItems'), stayId);
}

function countCheckedItems() {
  return calculateListProgress(household.listRows('regularStays')[0], getStayLists().going)
    .checkedCount;
}

it.each([
  ['2027-01-10', 0],
  ['2027-01-12', 1],
])(
  'after a reset on 2027-01-11, counts a tick made on %s as %i',
  async (editDate, expectedCount) => {
    const id = await createItem('Teddy');
    await household.mutate('startNextVisit', { id: stayId });
    await household.mutate('updateRegularStayItem', { id, checked: true }, { editDate });
    expect(countCheckedItems()).toBe(expectedCount);
  },
);

it('ignores a reset that syncs after a newer one', async () => {
  await household.mutate('updateRegularStayItem', { id: await createItem('Teddy'), checked: true });
  await household.mutate('startNextVisit', { id: stayId }, { editDate: '2027-01-12' });
  await household.mutate('startNextVisit', { id: stayId }, { editDate: '2027-01-10' });
  expect(countCheckedItems()).toBe(0);
});

it('keeps a tick of this visit when one of the previous visit syncs after it', async () => {
  const tick = { id: await createItem('Teddy'), checked: true };
  await household.mutate('startNextVisit', { id: stayId });
  await household.mutate('updateRegularStayItem', tick, { editDate: '2027-01-12' });
  await household.mutate('updateRegularStayItem', tick, { editDate: '2027-01-10' });
  expect(countCheckedItems()).toBe(1);
});

it('copies each missing going item once', async () => {
  await createItem('Teddy');
  await createItem('Hat');
  await createItem('teddy', 'returning');
  await household.mutate('copyGoingItems', { id: stayId });
  await household.mutate('copyGoingItems', { id: stayId });
  expect(getStayLists().returning.map(item => item.text)).toEqual(['teddy', 'Hat']);
});

it('reorders a list from which another phone deleted an item', async () => {
  const [deletedId, , movedId] = [
    await createItem('A'),
    await createItem('B'),
    await createItem('C'),
  ];
  const itemIds = listReorderedIds(getStayLists().going, movedId, 1);
  await household.mutate('deleteRegularStayItem', { id: deletedId });
  await household.mutate('reorderRegularStayItems', { id: stayId, itemIds });
  expect(getStayLists().going.map(item => item.text)).toEqual(['C', 'B']);
});

it('deletes the items with their stay', async () => {
  await createItem('Teddy');
  await household.mutate('deleteRegularStay', { id: stayId });
  expect(household.listRows('regularStayItems')).toEqual([]);
});
