import { faFileLines } from '@fortawesome/free-solid-svg-icons/faFileLines';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { compareStrings } from '../../../../domain/core/lists';
import { Banner, EmptyState, Screen } from '../../../components';
import { RecordList, type AreaViewProps } from '../components/RecordList';

export function PrivateNotesView({ records, viewer, onOpen, onAdd }: AreaViewProps): ReactElement {
  const { t } = useTranslation('records');
  const notes = [...records].sort((left, right) => compareStrings(right.updatedAt, left.updatedAt));
  const addAction = { label: t('kinds.note.add'), icon: faPlus, onPress: () => onAdd('note') };
  return (
    <Screen title={t('notes.title')} floatingAction={notes.length > 0 ? addAction : undefined}>
      <RecordList
        sections={[{ key: 'notes', items: notes }]}
        viewer={viewer}
        introduction={<Banner tone="private" icon={faLock} message={t('notes.privacy')} />}
        searchLabel={notes.length > 0 ? t('notes.search') : null}
        emptyState={
          <EmptyState
            icon={faFileLines}
            tone="private"
            message={t('kinds.note.empty')}
            detail={t('kinds.note.emptyDetail')}
            action={addAction}
          />
        }
        onOpen={onOpen}
      />
    </Screen>
  );
}
