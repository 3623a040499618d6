import { deriveId } from '../core/ids';
import type { MedicationDose, RecordRow } from './rows';

export interface ScheduledDose {
  /** The id under which any phone logs this dose. */
  id: string;
  dueDate: string;
  dueTime: string;
  loggedDose: MedicationDose | undefined;
}

/** Pairs each daily time of `medication` on `dueDate` with its entry in `doses`. */
export function listScheduledDoses(
  medication: RecordRow,
  doses: readonly MedicationDose[],
  dueDate: string,
): ScheduledDose[] {
  const loggedDoses = doses.filter(
    dose => dose.recordId === medication.id && dose.dueDate === dueDate,
  );
  return medication.medicationTimes.map(dueTime => ({
    id: deriveId('medicationDose', medication.id, dueDate, dueTime),
    dueDate,
    dueTime,
    loggedDose: loggedDoses.find(dose => dose.dueTime === dueTime),
  }));
}

/** One id for each minute, so that a double tap logs one dose. */
export function deriveUnscheduledDoseId(recordId: string, takenAt: Date): string {
  return deriveId('medicationDose', recordId, takenAt.toISOString().slice(0, 16));
}
