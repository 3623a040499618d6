import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { requestConfirmation, showErrorToast } from '../../../components';
import { usePersonSession } from '../../../session/sessionContexts';
import { useActor, useVisibleData } from '../../../sync/hooks';
import { describeUnsavedEdit } from '../describeUnsavedEdit';
import { UnsavedEditsView } from './UnsavedEditsScreen.view';

export function UnsavedEditsScreen(): ReactElement {
  const { t } = useTranslation('unsavedEdits');
  const session = usePersonSession();
  const { timezone } = useActor();
  const { failedEntries, tables } = useVisibleData(data => data);

  async function discardEdit(entryId: string): Promise<void> {
    if (
      await requestConfirmation({
        title: t('discardTitle'),
        message: t('discardMessage'),
        confirmLabel: t('discard'),
        isDestructive: true,
      })
    ) {
      await session.database.discardEntry(entryId);
    }
  }

  return (
    <UnsavedEditsView
      edits={failedEntries.map(entry => describeUnsavedEdit(entry, tables, timezone))}
      onRetry={entryId => void session.retryEdit(entryId).catch(showErrorToast)}
      onDiscard={entryId => void discardEdit(entryId).catch(showErrorToast)}
    />
  );
}
