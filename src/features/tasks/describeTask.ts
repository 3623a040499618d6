import type { Table } from '../../../domain/core/tables';
import { removeRuleEnd } from '../../../domain/recurrence/ruleParts';
import type { Task } from '../../../domain/tasks/rows';
import { hasUnfinishedPause, type Pause } from '../../../domain/tasks/schedule';
import { describeRecurrence } from '../../components';
import { i18n } from '../../i18n';
import { formatDateRange, formatList, formatShortDate } from '../../i18n/format';

const t = i18n.getFixedT(null, 'tasks');

export function formatNames(personIds: readonly string[], persons: Table<'persons'>): string {
  return formatList([...new Set(personIds)].flatMap(id => persons.get(id)?.displayName ?? []));
}

/** The rule without its ending, which is too long for a list row. */
export function describeFrequency({ rrule, anchorDate, kind }: Task): string {
  return rrule === null
    ? t(`kinds.${kind}`)
    : describeRecurrence({ rrule: removeRuleEnd(rrule), startDate: anchorDate });
}

/** Returns null unless a pause is running or still to come. */
export function describePause(pause: Pause, today: string): string | null {
  const { pausedFrom, pausedUntil } = pause;
  if (pausedFrom === null || !hasUnfinishedPause(pause, today)) {
    return null;
  }
  if (pausedFrom <= today) {
    return pausedUntil === null
      ? t('pause.untilResumed')
      : t('pause.untilDate', { date: formatShortDate(pausedUntil, today) });
  }
  return pausedUntil === null
    ? t('pause.fromDate', { date: formatShortDate(pausedFrom, today) })
    : t('pause.betweenDates', { dates: formatDateRange(pausedFrom, pausedUntil, today) });
}
