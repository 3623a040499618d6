import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';
import { faMugHot } from '@fortawesome/free-solid-svg-icons/faMugHot';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faSuitcaseRolling } from '@fortawesome/free-solid-svg-icons/faSuitcaseRolling';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CalendarEntry, EntriesByDate } from '../../../../domain/calendar/entries';
import { groupBy } from '../../../../domain/core/lists';
import type { Person } from '../../../../domain/crew/rows';
import {
  getItemKey,
  getWeekEndDate,
  type Week,
  type WeekDay,
  type WeekItem,
} from '../../../../domain/tasks/week';
import {
  Banner,
  Button,
  CardList,
  EmptyState,
  PageTitle,
  PersonFilter,
  Screen,
  type CardSection,
} from '../../../components';
import {
  formatDateRange,
  formatRelativeDay,
  formatShortDate,
  formatWeekday,
} from '../../../i18n/format';
import { CompactEntryRow } from '../../calendar';
import { WeekItemRow, type WeekItemRowProps } from '../components/WeekItemRow';
import { formatNames } from '../describeTask';

interface WeekViewProps extends Omit<WeekItemRowProps, 'item'> {
  week: Week;
  entriesByDate: EntriesByDate;
  banners?: ReactNode;
  crew: Person[];
  selectedPersonId: string | null;
  onSelectPerson: (personId: string | null) => void;
  onOpenEntry: (entry: CalendarEntry) => void;
  onAddTask: () => void;
  onOpenAway: () => void;
  onOpenAllTasks: () => void;
}

/** A row of a day's card, whatever it shows. */
interface WeekRow {
  key: string;
  renderRow: () => ReactElement;
}

export function WeekView({
  week,
  entriesByDate,
  banners,
  crew,
  selectedPersonId,
  onSelectPerson,
  onOpenEntry,
  onAddTask,
  onOpenAway,
  onOpenAllTasks,
  ...rowProps
}: WeekViewProps): ReactElement {
  const { t } = useTranslation('tasks');
  const { today, timezone, persons } = rowProps;
  const addAction = { label: t('week.addTask'), icon: faPlus, onPress: onAddTask };

  function buildTaskRow(item: WeekItem): WeekRow {
    return {
      key: getItemKey(item.occurrence),
      renderRow: () => <WeekItemRow item={item} {...rowProps} />,
    };
  }

  function listEntryRows(date: string): WeekRow[] {
    const context = { date, today, timezone, persons, onOpenEntry };
    return (entriesByDate.get(date) ?? []).map(entry => ({
      key: entry.key,
      renderRow: () => <CompactEntryRow entry={entry} {...context} />,
    }));
  }

  function describeDay({ date, items }: WeekDay): string {
    const dueItems =
      date === today ? items.filter(item => item.occurrence.status !== 'skipped') : [];
    const doneCount = dueItems.filter(item => item.occurrence.status === 'done').length;
    return dueItems.length > 0
      ? t('week.progress', { doneCount, itemCount: dueItems.length })
      : formatShortDate(date, today);
  }

  function describeAbsences(): string {
    const absencesByDates = groupBy(week.absences, ({ from, to }) =>
      formatDateRange(from, to, today),
    );
    const lines = [...absencesByDates].map(([dates, absences]) => {
      const personIds = [...new Set(absences.map(absence => absence.personId))];
      return t('week.away', {
        count: personIds.length,
        names: formatNames(personIds, persons),
        dates,
      });
    });
    return lines.join('\n');
  }

  const sections: CardSection<WeekRow>[] = [
    { key: 'overdue', title: t('week.overdue'), items: week.overdueItems.map(buildTaskRow) },
    ...week.days.map(day => ({
      key: day.date,
      title: formatRelativeDay(day.date, today) ?? formatWeekday(day.date),
      detail: describeDay(day),
      items: [...day.items.map(buildTaskRow), ...listEntryRows(day.date)],
    })),
  ];
  const isEmpty = sections.every(section => section.items.length === 0);

  return (
    <Screen title={t('week.title')} floatingAction={isEmpty ? undefined : addAction}>
      <CardList
        sections={sections}
        getItemKey={row => row.key}
        renderItem={row => row.renderRow()}
        header={
          <>
            <PageTitle
              title={t('week.title')}
              subtitle={formatDateRange(today, getWeekEndDate(today), today, 'dddd D')}
            />
            {banners}
            {crew.length > 1 && (
              <PersonFilter
                persons={crew}
                selectedId={selectedPersonId}
                onSelect={onSelectPerson}
              />
            )}
            {week.absences.length > 0 && (
              <Banner
                tone="primary"
                icon={faSuitcaseRolling}
                message={describeAbsences()}
                onPress={onOpenAway}
              />
            )}
          </>
        }
        emptyState={<EmptyState icon={faMugHot} message={t('week.empty')} action={addAction} />}
        footer={
          <Button
            variant="plain"
            icon={faListCheck}
            label={t('week.seeAllTasks')}
            onPress={onOpenAllTasks}
          />
        }
      />
    </Screen>
  );
}
