import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CalendarEntry } from '../../../../domain/calendar/entries';
import type { Table } from '../../../../domain/core/tables';
import { AvatarGroup, Row, VISIBILITY_ICONS, type RowTextProps } from '../../../components';
import { formatDateRange, joinDetails } from '../../../i18n/format';
import { describeDayOfPeriod, describeTimeOnDate } from '../describeEvent';
import { getEntryAppearance } from '../entryAppearance';

export interface EntryRowContext {
  today: string;
  timezone: string;
  persons: Table<'persons'>;
  onOpenEntry: (entry: CalendarEntry) => void;
}

interface CalendarEntryRowProps extends EntryRowContext {
  entry: CalendarEntry;
  /** The date under which the entry is listed. */
  date: string;
}

export const CalendarEntryRow = memo(function CalendarEntryRow({
  entry,
  date,
  today,
  timezone,
  persons,
  onOpenEntry,
}: CalendarEntryRowProps): ReactElement {
  const { t } = useTranslation('calendar');
  const { icon, tone } = getEntryAppearance(entry);
  const personIds = entry.kind === 'event' ? entry.occurrence.event.personIds : [];

  function describeEntry(): RowTextProps {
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

  return (
    <Row
      {...describeEntry()}
      icon={icon}
      iconTone={tone}
      trailing={
        personIds.length > 0 ? <AvatarGroup personIds={personIds} persons={persons} /> : undefined
      }
      onPress={entry.kind === 'holiday' ? undefined : () => onOpenEntry(entry)}
    />
  );
});
