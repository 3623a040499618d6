import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createSearchPredicate } from '../../../../domain/core/search';
import type { Table } from '../../../../domain/core/tables';
import {
  TASK_STATES,
  type Completion,
  type TaskSummary,
} from '../../../../domain/tasks/taskSummaries';
import { CardList, EmptyState, Screen, SearchField, Tabs } from '../../../components';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import { CompletionList } from '../components/CompletionList';
import { TaskSummaryRow } from '../components/TaskSummaryRow';
import { formatNames } from '../describeTask';

const TAB_NAMES = ['tasks', 'completions'] as const;
export type AllTasksTab = (typeof TAB_NAMES)[number];

interface AllTasksViewProps {
  tab: AllTasksTab;
  summaries: TaskSummary[];
  completions: Completion[];
  persons: Table<'persons'>;
  today: string;
  timezone: string;
  canEditTask: (summary: TaskSummary) => boolean;
  onSelectTab: (tab: AllTasksTab) => void;
  /** Without an id, it adds a task. */
  onEditTask: (taskId?: string) => void;
}

export function AllTasksView({
  tab,
  summaries,
  completions,
  canEditTask,
  onSelectTab,
  onEditTask,
  ...rowProps
}: AllTasksViewProps): ReactElement {
  const { t } = useTranslation('tasks');
  const isReadOnly = useIsReadOnly();
  const [query, setQuery] = useState('');
  const hasTasks = summaries.length > 0;
  const addAction = { label: t('week.addTask'), icon: faPlus, onPress: onEditTask };
  const matchesQuery = createSearchPredicate(query);
  const matchingSummaries = summaries.filter(({ task }) =>
    matchesQuery(`${task.title} ${formatNames(task.assigneeIds, rowProps.persons)}`),
  );

  const taskList = (
    <CardList
      hasTextInputs
      sections={TASK_STATES.map(state => ({
        key: state,
        title: t(`allTasks.states.${state}`),
        items: matchingSummaries.filter(summary => summary.state === state),
      }))}
      getItemKey={summary => summary.task.seriesId}
      renderItem={summary => (
        <TaskSummaryRow
          summary={summary}
          {...rowProps}
          onPress={
            !isReadOnly && canEditTask(summary) ? () => onEditTask(summary.task.id) : undefined
          }
        />
      )}
      header={
        hasTasks && <SearchField label={t('allTasks.search')} value={query} onChange={setQuery} />
      }
      emptyState={
        hasTasks ? (
          <EmptyState icon={faMagnifyingGlass} tone="neutral" message={t('allTasks.noMatches')} />
        ) : (
          <EmptyState icon={faListCheck} message={t('allTasks.empty')} action={addAction} />
        )
      }
    />
  );

  return (
    <Screen
      title={t('allTasks.title')}
      tabs={
        <Tabs
          options={TAB_NAMES.map(value => ({ value, label: t(`allTasks.tabs.${value}`) }))}
          value={tab}
          onChange={onSelectTab}
        />
      }
      floatingAction={hasTasks && tab === 'tasks' ? addAction : undefined}
    >
      {tab === 'tasks' ? taskList : <CompletionList completions={completions} {...rowProps} />}
    </Screen>
  );
}
