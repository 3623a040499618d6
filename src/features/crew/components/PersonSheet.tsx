import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faUserMinus } from '@fortawesome/free-solid-svg-icons/faUserMinus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Person } from '../../../../domain/crew/rows';
import { Row, RowGroup, Sheet } from '../../../components';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';

interface PersonSheetProps {
  /** `null` closes the sheet. */
  person: Person | null;
  onOpen: (routeName: 'ManagedPersonEditor' | 'RemovePerson', personId: string) => void;
  onClose: () => void;
}

export function PersonSheet({ person, onOpen, onClose }: PersonSheetProps): ReactElement {
  const { t } = useTranslation('crew');
  const isReadOnly = useIsReadOnly();
  return (
    <Sheet isOpen={person !== null} title={person?.displayName ?? ''} onClose={onClose}>
      {person && (
        <RowGroup>
          {person.role === 'managed' && !isReadOnly && (
            <Row
              icon={faPen}
              title={t('editPerson')}
              onPress={() => onOpen('ManagedPersonEditor', person.id)}
            />
          )}
          <Row
            icon={faUserMinus}
            iconTone="danger"
            title={t('removal.title')}
            onPress={() => onOpen('RemovePerson', person.id)}
          />
        </RowGroup>
      )}
    </Sheet>
  );
}
