import { useMemo } from 'react';
import { compareStrings } from '../../../../domain/core/lists';
import type { MedicationDose } from '../../../../domain/records/rows';
import { useRows } from '../../../sync/hooks';

/** A medication's logged doses, latest first. */
export function useMedicationDoses(recordId: string): MedicationDose[] {
  const doses = useRows('medicationDoses');
  return useMemo(
    () =>
      doses
        .filter(dose => dose.recordId === recordId)
        .sort((left, right) => compareStrings(right.takenAt, left.takenAt)),
    [doses, recordId],
  );
}
