import fc from 'fast-check';
import { setUpTestServer } from '../../../dev/harness/__tests__/fixtures';
import { addManagedPerson, addMember, createTestHousehold } from '../../../dev/harness/households';
import { addRecord, logDose } from '../../../dev/harness/records';
import { applySyncResponse, createEmptyReplica } from '../replica';

const server = setUpTestServer();

// Indexes 0 to 2 are the Owner and two Members.
const MANAGED_INDEX = 3;
const personIndexes = fc.subarray([0, 1, 2]);
const ownerIndex = fc.nat(MANAGED_INDEX);

const stepArbitrary = fc.record({
  action: fc.oneof(
    fc.record({ type: fc.constant('share'), ownerIndex, readerIndexes: personIndexes }),
    fc.record({ type: fc.constantFrom('shareWithHousehold', 'unshare', 'replace'), ownerIndex }),
    fc.record({ type: fc.constant('changeCarer'), carerIndex: fc.nat(2) }),
  ),
  // A phone that skips a sync later receives several changes in one delta.
  offlineIndexes: personIndexes,
});

/** A household with one medication for each person, and a model of who may read it. */
class ModelledHousehold {
  carerIndex = 1;
  medications = [];

  async createRows() {
    const { owner, member } = await createTestHousehold(server);
    this.clients = [owner, member, await addMember(owner, 'Mia')];
    const managedId = await addManagedPerson(owner, 'Leo', member);
    this.personIds = [...this.clients.map(client => client.personId), managedId];
    for (const index of this.personIds.keys()) {
      await this.addMedication(index);
    }
  }

  getEditorIndex(index) {
    return index === MANAGED_INDEX ? this.carerIndex : index;
  }

  async addMedication(index) {
    const editor = this.clients[this.getEditorIndex(index)];
    const id = await addRecord(editor, {
      category: 'medication',
      subjectId: this.personIds[index],
    });
    this.medications[index] = { id, doseId: await logDose(editor, id), readerIndexes: [] };
  }

  async applyAction({ type, ownerIndex: index, readerIndexes = [], carerIndex }) {
    if (type === 'changeCarer') {
      this.carerIndex = carerIndex;
      await this.clients[0].mutate('updatePerson', {
        id: this.personIds[MANAGED_INDEX],
        carerId: this.personIds[carerIndex],
      });
      return;
    }
    const editor = this.clients[this.getEditorIndex(index)];
    const { id } = this.medications[index];
    if (type === 'replace') {
      await editor.mutate('deleteRecord', { id });
      await this.addMedication(index);
      return;
    }
    const isSharedWithHousehold = type === 'shareWithHousehold';
    const sharedWith = readerIndexes.map(readerIndex => this.personIds[readerIndex]);
    await editor.mutate('updateRecord', { id, sharedWith, isSharedWithHousehold });
    this.medications[index].readerIndexes = isSharedWithHousehold ? [0, 1, 2] : readerIndexes;
  }

  listReadableIds(personIndex) {
    return this.medications
      .filter(
        ({ readerIndexes }, index) =>
          this.getEditorIndex(index) === personIndex || readerIndexes.includes(personIndex),
      )
      .flatMap(({ id, doseId }) => [id, doseId])
      .sort();
  }
}

it('leaves each replica with exactly the records and doses that its person may read', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 15, maxLength: 25 }),
    async steps => {
      const household = new ModelledHousehold();
      await household.createRows();
      const replicas = household.clients.map(createEmptyReplica);
      for (const { action, offlineIndexes } of steps) {
        await household.applyAction(action);
        for (const [index, client] of household.clients.entries()) {
          if (!offlineIndexes.includes(index)) {
            const response = await client.sync(replicas[index].cursor ?? '');
            replicas[index] = applySyncResponse(replicas[index], response).replica;
            const { records, medicationDoses } = replicas[index].tables;
            expect([...records.keys(), ...medicationDoses.keys()].sort()).toEqual(
              household.listReadableIds(index),
            );
          }
        }
      }
    },
  );
  await fc.assert(property, { seed: 5, numRuns: 12 });
});
