import { getRecordKind } from '../../../../domain/records/categories';
import { joinDetails } from '../../../i18n/format';
import { useRows } from '../../../sync/hooks';
import { describeSubject } from '../describeRecord';
import { useRecordViewer } from './useRecordViewer';

export interface EmergencyContact {
  recordId: string;
  name: string;
  /** The relationship, and whose contact it is unless it is the viewer's. */
  description: string;
  phoneNumber: string;
}

/** The signed-in person's readable contacts that have a number, their own first. */
export function useEmergencyContacts(): EmergencyContact[] {
  const viewer = useRecordViewer();
  const contacts = useRows('records')
    .filter(record => getRecordKind(record) === 'emergencyContact' && record.phoneNumber !== '')
    .sort((left, right) => left.title.localeCompare(right.title));
  return [
    ...contacts.filter(record => record.ownerId === viewer.personId),
    ...contacts.filter(record => record.ownerId !== viewer.personId),
  ].map(record => ({
    recordId: record.id,
    name: record.title,
    description: joinDetails(record.relationship, describeSubject(record, viewer)),
    phoneNumber: record.phoneNumber,
  }));
}
