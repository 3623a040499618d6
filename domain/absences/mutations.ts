import { z } from 'zod';
import { pickChangedFields } from '../core/changedFields';
import { createInvalidInputError } from '../core/errors';
import { dateSchema, idSchema, rowIdInputSchema, type RowIdInput } from '../core/fields';
import { defineMutation, type MutationContext } from '../core/mutation';
import { requireRow, type Store } from '../core/store';
import { assertRangeOrder } from '../core/validation';
import { assertCurrentPerson, resolvePersonIds } from '../crew/personIds';
import { getEarlierDate, getLaterDate } from '../dates/calendarDates';
import { getRetentionStartDate } from '../tasks/retention';
import { saveRows } from '../tasks/saveRows';
import { getAbsenceState } from './absenceState';
import { applyCover, getResponsiblePersonId } from './cover';
import { assertAbsenceEditable } from './permissions';
import { coverPlanFields, type Absence, type AbsencePeriod } from './rows';

const createAbsenceInputSchema = z.object({
  id: idSchema,
  personId: idSchema,
  from: dateSchema,
  to: dateSchema,
  defaultCoverPersonId: coverPlanFields.defaultCoverPersonId.default(null),
  isSkippedByDefault: coverPlanFields.isSkippedByDefault.default(false),
  coverOverrides: coverPlanFields.coverOverrides.default([]),
});

const updateAbsenceInputSchema = z
  .strictObject({ from: dateSchema, to: dateSchema, ...coverPlanFields })
  .partial()
  .extend({ id: idSchema });

/** Validates `absence` and omits cover by removed persons, whom an offline phone can still name. */
async function resolveAbsence(store: Store, absence: Absence): Promise<Absence> {
  assertRangeOrder({ name: 'from', value: absence.from }, { name: 'to', value: absence.to });
  const coverPersonIds = [
    absence.defaultCoverPersonId,
    ...absence.coverOverrides.map(override => override.coverPersonId),
  ].filter(id => id !== null);
  if (coverPersonIds.includes(absence.personId)) {
    const message = `personId (${absence.personId}) must not be their own cover person`;
    throw createInvalidInputError(message);
  }
  const currentIds = await resolvePersonIds(store, 'coverPersonId', [...new Set(coverPersonIds)]);
  const isRemoved = (id: string | null): boolean => id !== null && !currentIds.includes(id);
  return {
    ...absence,
    defaultCoverPersonId: isRemoved(absence.defaultCoverPersonId)
      ? null
      : absence.defaultCoverPersonId,
    coverOverrides: absence.coverOverrides.filter(override => !isRemoved(override.coverPersonId)),
  };
}

/**
 * Derives cover again for the person's stored occurrences in `period`; generation does the rest.
 * A new list of overrides replaces the cover that was chosen on single occurrences from `today`.
 */
async function refreshCover(
  store: Store,
  period: AbsencePeriod,
  today: string,
  hasNewOverrides = false,
): Promise<void> {
  const fromDate = getLaterDate(period.from, getRetentionStartDate(today));
  const absences = await store.listRows('absences', { personId: period.personId });
  const storedRows = await store.listRows('taskOccurrences', {
    dueDate: { gte: fromDate, lte: period.to },
    status: { in: ['pending', 'skipped'] },
  });
  const nextRows = storedRows
    .filter(row => getResponsiblePersonId(row) === period.personId)
    .map(row => (hasNewOverrides && row.dueDate >= today ? { ...row, chosenCoverId: null } : row))
    .map(row => applyCover(row, absences));
  await saveRows(store, 'taskOccurrences', storedRows, nextRows);
}

async function createAbsence(
  store: Store,
  context: MutationContext,
  input: z.output<typeof createAbsenceInputSchema>,
): Promise<void> {
  await assertCurrentPerson(store, 'personId', input.personId);
  await assertAbsenceEditable(store, context, input.personId);
  const state = getAbsenceState(input, context.today);
  const absence = await resolveAbsence(store, {
    ...input,
    householdId: context.householdId,
    state,
  });
  await store.insertRows('absences', [absence]);
  await refreshCover(store, absence, context.today, absence.coverOverrides.length > 0);
}

async function updateAbsence(
  store: Store,
  context: MutationContext,
  { id, ...changes }: z.output<typeof updateAbsenceInputSchema>,
): Promise<void> {
  const storedAbsence = await requireRow(store, 'absences', id);
  await assertAbsenceEditable(store, context, storedAbsence.personId);
  const absence = await resolveAbsence(store, { ...storedAbsence, ...changes });
  await store.updateRow('absences', id, {
    ...pickChangedFields(storedAbsence, absence),
    state: getAbsenceState(absence, context.today),
  });
  const combinedPeriod = {
    personId: absence.personId,
    from: getEarlierDate(storedAbsence.from, absence.from),
    to: getLaterDate(storedAbsence.to, absence.to),
  };
  await refreshCover(store, combinedPeriod, context.today, changes.coverOverrides !== undefined);
}

async function deleteAbsence(
  store: Store,
  context: MutationContext,
  { id }: RowIdInput,
): Promise<void> {
  const absence = await requireRow(store, 'absences', id);
  await assertAbsenceEditable(store, context, absence.personId);
  await store.deleteRows('absences', [id]);
  await refreshCover(store, absence, context.today);
}

export const absenceMutations = {
  createAbsence: defineMutation({
    method: 'POST',
    path: '/absences',
    inputSchema: createAbsenceInputSchema,
    execute: createAbsence,
  }),
  updateAbsence: defineMutation({
    method: 'PATCH',
    path: '/absences/:id',
    inputSchema: updateAbsenceInputSchema,
    execute: updateAbsence,
  }),
  deleteAbsence: defineMutation({
    method: 'DELETE',
    path: '/absences/:id',
    inputSchema: rowIdInputSchema,
    execute: deleteAbsence,
  }),
};
