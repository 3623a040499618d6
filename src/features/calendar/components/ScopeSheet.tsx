import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { faForward } from '@fortawesome/free-solid-svg-icons/faForward';
import { faRepeat } from '@fortawesome/free-solid-svg-icons/faRepeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup, Sheet } from '../../../components';
import type { EditScope } from '../editScope';

const SCOPE_ICONS = { date: faCalendarDay, following: faForward, all: faRepeat };

interface ScopeSheetProps {
  action: 'edit' | 'delete';
  isOpen: boolean;
  scopes: EditScope[];
  onSelect: (scope: EditScope) => void;
  onClose: () => void;
}

export function ScopeSheet({
  action,
  isOpen,
  scopes,
  onSelect,
  onClose,
}: ScopeSheetProps): ReactElement {
  const { t } = useTranslation('calendar');

  function selectScope(scope: EditScope): void {
    onClose();
    onSelect(scope);
  }

  return (
    <Sheet isOpen={isOpen} title={t(`scope.${action}Title`)} onClose={onClose}>
      <RowGroup>
        {scopes.map(scope => (
          <Row
            key={scope}
            icon={SCOPE_ICONS[scope]}
            iconTone={action === 'delete' ? 'danger' : 'primary'}
            title={t(`scope.${scope}`)}
            onPress={() => selectScope(scope)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
