import { deriveId } from '../../domain/core/ids';
import { createTables } from '../../domain/core/tables';
import { toInstant } from '../../domain/dates/zonedTime';
import type { MedicationDose, RecordRow } from '../../domain/records/rows';
import type { RecordViewer } from '../../src/features/records/viewer';
import type { VisiblePhoto } from '../../src/sync/photos/photoState';
import { CREW, HOUSEHOLD_ID, ignoreEvent, JO, LEO, MIA, SAM, TIMEZONE, TODAY } from './fixtures';

/** Jo, who is Leo's carer. */
export const VIEWER: RecordViewer = {
  personId: JO.id,
  persons: createTables({ persons: CREW }).persons,
  today: TODAY,
  timezone: TIMEZONE,
};

export const AREA_VIEW_ARGS = { viewer: VIEWER, onOpen: ignoreEvent, onAdd: ignoreEvent };

export function buildRecord(
  area: RecordRow['area'],
  category: string,
  title: string,
  overrides: Partial<RecordRow> = {},
): RecordRow {
  const ownerId = overrides.ownerId ?? JO.id;
  return {
    id: deriveId('record', title),
    householdId: HOUSEHOLD_ID,
    ownerId,
    subjectId: ownerId,
    area,
    category,
    title,
    body: '',
    renewalDate: null,
    dose: '',
    medicationTimes: [],
    relationship: '',
    phoneNumber: '',
    sharedWith: [],
    isSharedWithHousehold: false,
    attachments: [],
    updatedAt: '2027-01-04T01:00:00.000Z',
    ...overrides,
  };
}

export const CAR_INSURANCE = buildRecord('records', 'insurance', 'Car insurance', {
  body: 'Comprehensive, policy MOT 4471 902.\nExcess $750.',
  renewalDate: '2027-01-18',
  sharedWith: [SAM.id],
});
export const WARRANTY = buildRecord('records', 'warranty', 'Dishwasher', {
  isSharedWithHousehold: true,
});
export const ALLERGY_LIST = buildRecord('health', 'allergy', 'Allergy list', {
  ownerId: MIA.id,
  body: 'Penicillin\nCashews',
  sharedWith: [JO.id],
});
export const INHALER = buildRecord('health', 'medication', 'Preventer inhaler', {
  ownerId: LEO.id,
  dose: '1 puff',
  body: 'Use the spacer.',
  medicationTimes: ['07:30', '19:00'],
});
export const CONTACT = buildRecord('health', 'emergencyContact', 'Margaret Taylor', {
  relationship: 'Mum',
  phoneNumber: '0491 570 156',
});
export const NOTE = buildRecord('note', 'other', 'Sam’s birthday', {
  body: 'A camp oven, or tickets to the cricket if they’re still on sale.',
});

function buildDose(dueDate: string, dueTime: string | null, takenTime: string): MedicationDose {
  const takenAt = toInstant(dueDate, takenTime, TIMEZONE);
  return {
    id: deriveId('dose', takenAt),
    householdId: HOUSEHOLD_ID,
    recordId: INHALER.id,
    loggedBy: JO.id,
    dueDate,
    dueTime,
    takenAt,
  };
}

export const DOSES = [
  buildDose(TODAY, '07:30', '07:34'),
  buildDose('2027-01-10', '19:00', '19:12'),
  buildDose('2027-01-10', null, '13:05'),
  buildDose('2027-01-10', '07:30', '07:41'),
];

export function buildPhotoUri(backgroundColor: string): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="300" height="400">
    <path fill="${backgroundColor}" d="M0 0h300v400H0z"/><path fill="#FBFAF6" d="M55 30h190v340H55z"/>
    <path stroke="#333" stroke-width="12" d="M95 80h110"/>
    <path stroke="#AAA" stroke-width="7" d="M75 140h90m25 0h35M75 175h70m45 0h35M75 210h80m35 0h35M75 280h150M105 320h90"/></svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

export const PHOTOS: VisiblePhoto[] = ['#8A7560', '#5F7A8A'].map(color => ({
  id: color,
  uri: buildPhotoUri(color),
  status: 'sent',
}));
