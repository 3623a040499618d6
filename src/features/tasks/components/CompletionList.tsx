import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { groupBy } from '../../../../domain/core/lists';
import type { Table } from '../../../../domain/core/tables';
import { getLocalDate } from '../../../../domain/dates/zonedTime';
import type { Completion } from '../../../../domain/tasks/taskSummaries';
import { AvatarGroup, CardList, EmptyState, Row } from '../../../components';
import { formatInstantTime, formatLongDate, formatRelativeDay } from '../../../i18n/format';
import { formatNames } from '../describeTask';

interface CompletionListProps {
  completions: Completion[];
  persons: Table<'persons'>;
  today: string;
  timezone: string;
}

export function CompletionList({
  completions,
  persons,
  today,
  timezone,
}: CompletionListProps): ReactElement {
  const { t } = useTranslation('tasks');
  const completionsByDate = useMemo(
    () => groupBy(completions, ({ doneAt }) => getLocalDate(doneAt, timezone)),
    [completions, timezone],
  );
  return (
    <CardList
      sections={[...completionsByDate].map(([date, items]) => ({
        key: date,
        title: formatRelativeDay(date, today) ?? formatLongDate(date, today),
        detail: t('allTasks.doneCount', { doneCount: items.length }),
        items,
      }))}
      getItemKey={completion => completion.id}
      renderItem={({ task, doneBy, doneAt }) => (
        <Row
          title={task.title}
          subtitle={t('week.doneBy', {
            name: formatNames([doneBy], persons),
            time: formatInstantTime(doneAt, timezone),
          })}
          trailing={<AvatarGroup personIds={[doneBy]} persons={persons} />}
        />
      )}
      emptyState={
        <EmptyState icon={faCircleCheck} tone="success" message={t('allTasks.noCompletions')} />
      }
    />
  );
}
