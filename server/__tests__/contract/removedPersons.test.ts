import { setUpTestServer } from '../../../dev/harness/__tests__/fixtures';
import { addManagedPerson, addMember, createTestHousehold } from '../../../dev/harness/households';
import { buildTaskInput } from '../../../dev/harness/taskInputs';
import { STORAGE_KINDS } from '../../../dev/harness/testServer';
import { buildTripInput } from '../../../dev/harness/travelInputs';
import { createId } from '../../../domain/core/ids';

describe.each(STORAGE_KINDS)('references to a removed person on %s', storageKind => {
  const server = setUpTestServer(storageKind);
  let owner, member;

  beforeEach(async () => {
    ({ owner, member } = await createTestHousehold(server));
  });

  function removePerson(personId, body = {}) {
    return owner.sendRequest('POST', `/persons/${personId}/remove`, body);
  }

  describe('in stored rows', () => {
    it('lets the successor edit the tasks that the person created', async () => {
      const successor = await addMember(owner, 'Mia');
      const task = buildTaskInput();
      await member.mutate('createTask', task);
      await removePerson(member.personId, { successorId: successor.personId });
      await successor.mutate('updateTask', { id: task.id, title: 'Renamed' });
      expect(await owner.listRows('tasks')).toMatchObject([{ title: 'Renamed' }]);
    });

    it('does not transfer a one-off that the person has done', async () => {
      await member.mutate('createTask', buildTaskInput({ assignmentMode: 'each' }));
      const [{ id }] = await member.listRows('taskOccurrences');
      await member.mutate('completeOccurrence', { id });
      await removePerson(member.personId);
      expect(await owner.listRows('taskOccurrences')).toMatchObject([{ status: 'done' }]);
    });

    it('takes the person off a coming trip', async () => {
      await owner.mutate('createTrip', buildTripInput({ travellerIds: [member.personId] }));
      await removePerson(member.personId);
      expect(await owner.listRows('trips')).toMatchObject([{ travellerIds: [] }]);
    });

    it('keeps the person on a past trip', async () => {
      const travellerIds = [member.personId];
      const dates = { startDate: '2026-12-01', endDate: '2026-12-08' };
      await owner.mutate('createTrip', buildTripInput({ ...dates, travellerIds }));
      await removePerson(member.personId);
      expect(await owner.listRows('trips')).toMatchObject([{ travellerIds }]);
    });

    it('clears the person from the permanent packing list', async () => {
      const item = { id: createId(), text: 'Torch', personId: member.personId };
      await owner.mutate('createPackingItem', item);
      await removePerson(member.personId);
      expect(await owner.listRows('packingItems')).toMatchObject([{ personId: null }]);
    });
  });

  describe('in an edit that syncs after the removal', () => {
    beforeEach(() => removePerson(member.personId));

    it('saves a trip with its other travellers', async () => {
      const travellerIds = [owner.personId, member.personId];
      await owner.mutate('createTrip', buildTripInput({ travellerIds }));
      expect(await owner.listRows('trips')).toMatchObject([{ travellerIds: [owner.personId] }]);
    });

    it('saves a packing item for nobody', async () => {
      const item = { id: createId(), text: 'Torch', personId: member.personId };
      await owner.mutate('createPackingItem', item);
      expect(await owner.listRows('packingItems')).toMatchObject([{ personId: null }]);
    });

    it('gives a task without another assignee to its creator', async () => {
      await owner.mutate('createTask', buildTaskInput({ assigneeIds: [member.personId] }));
      expect(await owner.listRows('tasks')).toMatchObject([{ assigneeIds: [owner.personId] }]);
    });

    it("saves the other fields of a task's update", async () => {
      const task = buildTaskInput();
      await owner.mutate('createTask', task);
      const changes = { title: 'Renamed', assigneeIds: [member.personId] };
      await owner.mutate('updateTask', { id: task.id, ...changes });
      expect(await owner.listRows('tasks')).toMatchObject([
        { title: 'Renamed', assigneeIds: [owner.personId] },
      ]);
    });

    it('saves an absence without that cover', async () => {
      await owner.mutate('createAbsence', {
        id: createId(),
        personId: owner.personId,
        from: '2027-01-11',
        to: '2027-01-12',
        defaultCoverPersonId: member.personId,
        coverOverrides: [
          { seriesId: createId(), dueDate: '2027-01-11', coverPersonId: member.personId },
        ],
      });
      expect(await owner.listRows('absences')).toMatchObject([
        { defaultCoverPersonId: null, coverOverrides: [] },
      ]);
    });

    it("saves a carer's record about a managed person", async () => {
      const subjectId = await addManagedPerson(owner, 'Leo', owner);
      await removePerson(subjectId);
      const record = { id: createId(), area: 'health', title: 'Asthma plan', subjectId };
      await owner.mutate('createRecord', record);
      expect(await owner.listRows('records')).toMatchObject([{ ownerId: subjectId }]);
    });
  });
});
