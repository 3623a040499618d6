import { z } from 'zod';
import { dateSchema, idSchema } from '../core/fields';
import { defineMutation, type MutationContext } from '../core/mutation';
import type { Store } from '../core/store';
import { addDays } from '../dates/calendarDates';
import { requireEditableSeries } from './permissions';
import type { Task } from './rows';
import { saveSeries } from './saveSeries';
import { isPausedOn } from './schedule';

const pauseInputSchema = z.object({
  id: idSchema,
  pausedFrom: dateSchema,
  /** `null` pauses until the task is resumed. */
  pausedUntil: dateSchema.nullable().default(null),
});

const resumeInputSchema = z.object({
  id: idSchema,
  /** Defaults to the date of the edit. */
  resumeDate: dateSchema.optional(),
});

async function pauseTask(
  store: Store,
  context: MutationContext,
  { id, ...pause }: z.output<typeof pauseInputSchema>,
): Promise<void> {
  const series = await requireEditableSeries(store, context, id);
  const nextVersions = series.versions.map(version => ({ ...version, ...pause }));
  await saveSeries(store, series, nextVersions, context.today);
}

function endPause(version: Task, resumeDate: string): Task {
  if (version.pausedFrom !== null && resumeDate <= version.pausedFrom) {
    return { ...version, pausedFrom: null, pausedUntil: null };
  }
  return isPausedOn(version, resumeDate)
    ? { ...version, pausedUntil: addDays(resumeDate, -1) }
    : version;
}

async function resumeTask(
  store: Store,
  context: MutationContext,
  { id, resumeDate = context.today }: z.output<typeof resumeInputSchema>,
): Promise<void> {
  const series = await requireEditableSeries(store, context, id);
  const nextVersions = series.versions.map(version => endPause(version, resumeDate));
  await saveSeries(store, series, nextVersions, context.today);
}

export const pauseMutations = {
  pauseTask: defineMutation({
    method: 'POST',
    path: '/tasks/:id/pause',
    inputSchema: pauseInputSchema,
    execute: pauseTask,
  }),
  resumeTask: defineMutation({
    method: 'POST',
    path: '/tasks/:id/resume',
    inputSchema: resumeInputSchema,
    execute: resumeTask,
  }),
};
