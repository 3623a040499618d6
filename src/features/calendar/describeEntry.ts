import type { CalendarEntry } from '../../../domain/calendar/entries';
import type { Table } from '../../../domain/core/tables';
import { VISIBILITY_ICONS, type RowTextProps } from '../../components';
import { i18n } from '../../i18n';
import { formatDateRange, joinDetails } from '../../i18n/format';
import { describeDayOfPeriod, describeTimeOnDate } from './describeEvent';

const t = i18n.getFixedT(null, 'calendar');

export interface ListedEntry {
  entry: CalendarEntry;
  /** The date under which the entry is listed. */
  date: string;
  today: string;
  timezone: string;
  persons: Table<'persons'>;
}

export function describeEntry({
  entry,
  date,
  today,
  timezone,
  persons,
}: ListedEntry): RowTextProps {
  switch (entry.kind) {
    case 'holiday':
      return { title: entry.name, subtitle: t('entry.holiday') };
    case 'renewal':
      return { title: entry.record.title, subtitle: t('entry.renewal') };
    case 'absence':
      return {
        title: t('entry.absence', { name: persons.get(entry.absence.personId)?.displayName }),
        subtitle: formatDateRange(entry.firstDate, entry.lastDate, today),
      };
    case 'trip': {
      const { name, startDate, endDate } = entry.trip;
      return {
        title: name,
        subtitle:
          date === startDate
            ? t('entry.departure')
            : joinDetails(t('entry.trip'), describeDayOfPeriod(startDate, endDate, date)),
      };
    }
    case 'event': {
      const { title, visibility } = entry.occurrence.event;
      return {
        title,
        subtitle: describeTimeOnDate(entry.occurrence, date, timezone),
        badges:
          visibility === 'all'
            ? []
            : [
                {
                  label: t(`audience.${visibility}`),
                  tone: 'private',
                  icon: VISIBILITY_ICONS[visibility],
                },
              ],
      };
    }
  }
}
