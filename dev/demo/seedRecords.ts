import { createId } from '../../domain/core/ids';
import { addDays, addMonths } from '../../domain/dates/calendarDates';
import { toInstant } from '../../domain/dates/zonedTime';
import { addRecord, uploadPhoto } from '../harness/records';
import { DEMO_TIMEZONE, type DemoHousehold } from './demoHousehold';

async function seedHouseholdRecords({ sam, jo, today }: DemoHousehold): Promise<void> {
  const warrantyId = await addRecord(sam, {
    area: 'records',
    category: 'warranty',
    title: 'Dishwasher',
    body: 'Two-year warranty from Harbour Appliances.\nSerial number DW-204817',
    renewalDate: addMonths(today, 14),
    isSharedWithHousehold: true,
  });
  await uploadPhoto(sam, warrantyId);
  await addRecord(sam, {
    area: 'records',
    category: 'insurance',
    title: 'Car insurance',
    body: 'Comprehensive, policy MOT 4471 902.\nExcess $750. Covers towing the caravan.',
    renewalDate: addDays(today, 5),
    sharedWith: [jo.personId],
  });
  await addRecord(sam, {
    area: 'records',
    category: 'licence',
    title: 'Driver licence',
    renewalDate: addMonths(today, 30),
  });
  await addRecord(jo, {
    area: 'records',
    category: 'renewal',
    title: 'Caravan rego',
    body: 'Book the safety check first.',
    renewalDate: addDays(today, 41),
    isSharedWithHousehold: true,
  });
  await addRecord(jo, {
    area: 'records',
    category: 'manual',
    title: 'Hot water system',
    body: 'The reset button is behind the lower panel.',
    isSharedWithHousehold: true,
  });
}

async function seedHealth({ sam, jo, mia, leoId, today }: DemoHousehold): Promise<void> {
  await addRecord(sam, { category: 'immunisation', title: 'Tetanus booster' });
  await addRecord(jo, {
    category: 'testResult',
    title: 'Blood test results',
    body: 'Repeat in six months.',
  });
  await addRecord(mia, {
    category: 'allergy',
    title: 'Allergy list',
    body: 'Penicillin\nCashews',
    sharedWith: [sam.personId, jo.personId],
  });
  await addRecord(jo, {
    category: 'carePlan',
    subjectId: leoId,
    title: 'Asthma action plan',
    body: 'The school office has a copy.',
    renewalDate: addDays(today, 7),
  });
  await addRecord(jo, {
    category: 'emergencyContact',
    title: 'Margaret Taylor',
    relationship: 'Nan',
    phoneNumber: '0491 570 156',
    isSharedWithHousehold: true,
  });
  const medicationTimes = ['07:30', '19:00'];
  const recordId = await addRecord(jo, {
    category: 'medication',
    subjectId: leoId,
    title: 'Preventer inhaler',
    dose: '1 puff',
    body: 'Use the spacer.',
    medicationTimes,
    sharedWith: [sam.personId],
  });
  const dueDate = addDays(today, -1);
  for (const dueTime of medicationTimes) {
    await jo.mutate(
      'logMedicationDose',
      { id: createId(), recordId, dueDate, dueTime },
      toInstant(dueDate, dueTime, DEMO_TIMEZONE),
    );
  }
}

async function seedPrivateWriting({ sam, jo }: DemoHousehold): Promise<void> {
  await addRecord(sam, {
    area: 'note',
    title: 'Jo’s birthday',
    body: 'Pottery class, or the walking boots she tried on.',
  });
  await addRecord(jo, {
    area: 'note',
    title: 'Books to read',
    body: 'Ask Priya what book club chose.',
  });
  await addRecord(sam, {
    area: 'lifeplan',
    category: 'documents',
    title: 'Will and passports',
    body: 'Blue folder, top drawer of the filing cabinet.',
  });
}

export async function seedRecords(household: DemoHousehold): Promise<void> {
  await seedHouseholdRecords(household);
  await seedHealth(household);
  await seedPrivateWriting(household);
}
