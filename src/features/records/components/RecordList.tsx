import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { useDeferredValue, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createSearchPredicate } from '../../../../domain/core/search';
import { getPersonName } from '../../../../domain/crew/persons';
import type { Category, RecordKind } from '../../../../domain/records/categories';
import type { MedicationDose, RecordRow } from '../../../../domain/records/rows';
import { CardList, EmptyState, SearchField, type CardSection } from '../../../components';
import { describeCategory } from '../describeRecord';
import type { RecordViewer } from '../viewer';
import { RecordListItem } from './RecordListItem';

/** The props of a view that lists the records of one area. */
export interface AreaViewProps {
  records: readonly RecordRow[];
  viewer: RecordViewer;
  onOpen: (recordId: string) => void;
  onAdd: (kind: RecordKind, category?: Category) => void;
}

interface RecordListProps extends Pick<AreaViewProps, 'viewer' | 'onOpen'> {
  sections: readonly CardSection<RecordRow>[];
  doses?: readonly MedicationDose[];
  introduction: ReactNode;
  /** `null` hides the search field. */
  searchLabel: string | null;
  filters?: ReactNode;
  emptyState?: ReactNode;
  footer?: ReactNode;
}

function filterSections(
  sections: RecordListProps['sections'],
  query: string,
  viewer: RecordViewer,
): CardSection<RecordRow>[] {
  const matchesQuery = createSearchPredicate(query);
  const isMatch = (record: RecordRow): boolean =>
    matchesQuery(
      [
        record.title,
        describeCategory(record),
        getPersonName(viewer.persons, record.subjectId),
        record.dose,
        record.relationship,
        record.phoneNumber.replace(/\D/g, ''),
        record.body,
      ].join(' '),
    );
  return sections.map(section => ({ ...section, items: section.items.filter(isMatch) }));
}

export function RecordList({
  sections,
  doses = [],
  viewer,
  introduction,
  searchLabel,
  filters,
  emptyState,
  footer,
  onOpen,
}: RecordListProps): ReactElement {
  const { t } = useTranslation('records');
  const [typedQuery, setTypedQuery] = useState('');
  const query = useDeferredValue(searchLabel === null ? '' : typedQuery.trim());
  const matchingSections = useMemo(
    () => (query === '' ? sections : filterSections(sections, query, viewer)),
    [sections, query, viewer],
  );
  const noMatchesState = (
    <EmptyState
      icon={faMagnifyingGlass}
      tone="neutral"
      message={t('noMatches', { query })}
      detail={t('noMatchesDetail')}
    />
  );
  return (
    <CardList
      hasTextInputs
      sections={matchingSections}
      getItemKey={record => record.id}
      renderItem={record => (
        <RecordListItem record={record} doses={doses} viewer={viewer} onOpen={onOpen} />
      )}
      header={
        <>
          {introduction}
          {searchLabel !== null && (
            <SearchField label={searchLabel} value={typedQuery} onChange={setTypedQuery} />
          )}
          {filters}
        </>
      }
      emptyState={query === '' ? emptyState : noMatchesState}
      footer={footer}
    />
  );
}
