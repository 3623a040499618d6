import { faMugHot } from '@fortawesome/free-solid-svg-icons/faMugHot';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Table } from '../../../../domain/core/tables';
import type { Person } from '../../../../domain/crew/rows';
import type { TaskOccurrence } from '../../../../domain/tasks/rows';
import { getWeekEndDate, type WeekDay, type WeekItem } from '../../../../domain/tasks/week';
import {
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
import { WeekItemRow } from '../components/WeekItemRow';

interface WeekViewProps {
  days: WeekDay[];
  today: string;
  timezone: string;
  crew: Person[];
  persons: Table<'persons'>;
  selectedPersonId: string | null;
  onSelectPerson: (personId: string | null) => void;
  onCheckedChange: (occurrence: TaskOccurrence, isChecked: boolean) => void;
  onOpenTask: (taskId: string) => void;
  onAddTask: () => void;
}

export function WeekView({
  days,
  today,
  crew,
  selectedPersonId,
  onSelectPerson,
  onAddTask,
  ...rowProps
}: WeekViewProps): ReactElement {
  const { t } = useTranslation('tasks');
  const addAction = { label: t('week.addTask'), icon: faPlus, onPress: onAddTask };
  const isEmpty = days.every(day => day.items.length === 0);

  function buildSection({ date, items }: WeekDay): CardSection<WeekItem> {
    const doneCount = items.filter(item => item.occurrence.status === 'done').length;
    return {
      key: date,
      title: formatRelativeDay(date, today) ?? formatWeekday(date),
      detail:
        date === today
          ? t('week.progress', { doneCount, itemCount: items.length })
          : formatShortDate(date, today),
      items,
    };
  }

  return (
    <Screen title={t('week.title')} floatingAction={isEmpty ? undefined : addAction}>
      <CardList
        sections={days.map(buildSection)}
        getItemKey={item => item.occurrence.id}
        renderItem={item => <WeekItemRow {...item} {...rowProps} />}
        header={
          <>
            <PageTitle
              title={t('week.title')}
              subtitle={formatDateRange(today, getWeekEndDate(today), today, 'dddd D')}
            />
            {crew.length > 1 && (
              <PersonFilter
                persons={crew}
                selectedId={selectedPersonId}
                onSelect={onSelectPerson}
              />
            )}
          </>
        }
        emptyState={<EmptyState icon={faMugHot} message={t('week.empty')} action={addAction} />}
      />
    </Screen>
  );
}
