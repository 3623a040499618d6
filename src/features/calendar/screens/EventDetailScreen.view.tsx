import { faEye } from '@fortawesome/free-solid-svg-icons/faEye';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { canEditEvent } from '../../../../domain/calendar/permissions';
import type { EventAudience } from '../../../../domain/calendar/rows';
import {
  Banner,
  Button,
  EditButton,
  requestConfirmation,
  RowGroup,
  Screen,
  ScrollContent,
} from '../../../components';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import { formatLongDate } from '../../../i18n/format';
import { EventAudienceRow } from '../components/EventAudienceRow';
import { EventSummary, type EventSummaryProps } from '../components/EventSummary';
import { ScopeSheet } from '../components/ScopeSheet';
import { listEditScopes, type EditScope } from '../editScope';

interface EventDetailViewProps extends EventSummaryProps {
  currentPersonId: string;
  onEdit: (scope: EditScope) => void;
  onDelete: (scope: EditScope) => void;
  onChangeAudience: (audience: EventAudience) => void;
}

export function EventDetailView({
  currentPersonId,
  onEdit,
  onDelete,
  onChangeAudience,
  ...summaryProps
}: EventDetailViewProps): ReactElement {
  const { t } = useTranslation(['calendar', 'common']);
  const [pendingAction, setPendingAction] = useState<'edit' | 'delete' | null>(null);
  const { occurrence, crew, today } = summaryProps;
  const { event } = occurrence;
  const isRepeating = event.rrule !== null;
  const hasEditPermission = canEditEvent(event, currentPersonId);
  const isEditable = !useIsReadOnly() && hasEditPermission;
  const sheetProps = {
    scopes: listEditScopes(event, occurrence.date),
    onClose: () => setPendingAction(null),
  };

  async function confirmDeletion(scope: EditScope): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('detail.deleteTitle'),
      message: t(`detail.deleteMessages.${isRepeating ? scope : 'single'}`, {
        date: formatLongDate(occurrence.firstDate, today),
      }),
      confirmLabel: t('detail.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onDelete(scope);
    }
  }

  return (
    <Screen
      title={t('detail.title')}
      titleActions={
        isEditable && (
          <EditButton onPress={() => (isRepeating ? setPendingAction('edit') : onEdit('all'))} />
        )
      }
    >
      <ScrollContent>
        <EventSummary {...summaryProps} />
        <RowGroup>
          <EventAudienceRow
            audience={event}
            ownerId={event.ownerId}
            crew={crew}
            onChange={event.ownerId === currentPersonId ? onChangeAudience : undefined}
          />
        </RowGroup>
        {!hasEditPermission && (
          <Banner
            tone="primary"
            icon={faEye}
            message={t('detail.sharedBy', {
              name: crew.find(person => person.id === event.ownerId)?.displayName,
            })}
          />
        )}
        {isEditable && (
          <Button
            variant="dangerSecondary"
            icon={faTrash}
            label={t('detail.delete')}
            onPress={() => (isRepeating ? setPendingAction('delete') : void confirmDeletion('all'))}
          />
        )}
      </ScrollContent>
      <ScopeSheet
        {...sheetProps}
        action="edit"
        isOpen={pendingAction === 'edit'}
        onSelect={onEdit}
      />
      <ScopeSheet
        {...sheetProps}
        action="delete"
        isOpen={pendingAction === 'delete'}
        onSelect={scope => void confirmDeletion(scope)}
      />
    </Screen>
  );
}
