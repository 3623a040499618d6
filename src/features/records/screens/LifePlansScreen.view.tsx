import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faSeedling } from '@fortawesome/free-solid-svg-icons/faSeedling';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { groupBy } from '../../../../domain/core/lists';
import { CATEGORIES_BY_KIND, getKnownCategory } from '../../../../domain/records/categories';
import { sortRecords } from '../../../../domain/records/renewals';
import {
  Banner,
  Disclaimer,
  EmptyState,
  Icon,
  Row,
  RowGroup,
  Screen,
  Section,
} from '../../../components';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import { RecordIcon } from '../components/RecordIcon';
import { RecordList, type AreaViewProps } from '../components/RecordList';

const STARTING_CATEGORIES = CATEGORIES_BY_KIND.lifeplan.filter(category => category !== 'other');

export function LifePlansView({ records, viewer, onOpen, onAdd }: AreaViewProps): ReactElement {
  const { t } = useTranslation('records');
  const isReadOnly = useIsReadOnly();
  const recordsByCategory = groupBy(sortRecords(records, viewer.today), getKnownCategory);
  const sections = CATEGORIES_BY_KIND.lifeplan.map(category => ({
    key: category,
    title: t(`categories.${category}`),
    items: recordsByCategory.get(category) ?? [],
  }));
  const unusedCategories = STARTING_CATEGORIES.filter(category => !recordsByCategory.has(category));
  const suggestions = (
    <Section title={t(records.length === 0 ? 'lifePlans.start' : 'lifePlans.continue')}>
      <RowGroup>
        {unusedCategories.map(category => (
          <Row
            key={category}
            leading={<RecordIcon record={{ area: 'lifeplan', category }} />}
            title={t(`categories.${category}`)}
            subtitle={t(`lifePlans.prompts.${category}`)}
            trailing={<Icon icon={faPlus} color="primary" />}
            onPress={() => onAdd('lifeplan', category)}
          />
        ))}
      </RowGroup>
    </Section>
  );
  const addAction = { label: t('kinds.lifeplan.add'), onPress: () => onAdd('lifeplan') };
  return (
    <Screen
      title={t('lifePlans.title')}
      floatingAction={records.length > 0 ? addAction : undefined}
    >
      <RecordList
        sections={sections}
        viewer={viewer}
        introduction={<Banner tone="private" icon={faLock} message={t('lifePlans.privacy')} />}
        searchLabel={records.length > 0 ? t('lifePlans.search') : null}
        emptyState={
          isReadOnly && (
            <EmptyState icon={faSeedling} tone="private" message={t('kinds.lifeplan.empty')} />
          )
        }
        footer={
          <>
            {!isReadOnly && unusedCategories.length > 0 && suggestions}
            <Disclaimer />
          </>
        }
        onOpen={onOpen}
      />
    </Screen>
  );
}
