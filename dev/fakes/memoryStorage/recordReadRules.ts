import type { Actor } from '../../../domain/core/mutation';
import type { Tables } from '../../../domain/core/tables';
import { canReadRecord } from '../../../domain/records/permissions';
import type { ReadRules } from './readRules';

function isRecordReadable(recordId: string, actor: Actor, tables: Tables): boolean {
  const record = tables.records.get(recordId);
  return (
    record !== undefined &&
    canReadRecord(record, actor.personId, tables.persons.get(record.ownerId))
  );
}

export const RECORD_READ_RULES: ReadRules = {
  records: (record, actor, tables) => isRecordReadable(record.id, actor, tables),
  medicationDoses: (dose, actor, tables) => isRecordReadable(dose.recordId, actor, tables),
};
