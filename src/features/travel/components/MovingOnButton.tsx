import { faArrowRotateLeft } from '@fortawesome/free-solid-svg-icons/faArrowRotateLeft';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CheckScope } from '../../../../domain/travel/checks';
import { Button, requestConfirmation, showErrorToast, showToast } from '../../../components';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';

interface MovingOnButtonProps {
  scope: CheckScope;
  onReset: (scope: CheckScope) => Promise<void>;
}

export function MovingOnButton({ scope, onReset }: MovingOnButtonProps): ReactElement | null {
  const { t } = useTranslation('travel');

  async function confirmReset(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('movingOn.title'),
      message: t(scope.tripId === null ? 'movingOn.setupMessage' : 'movingOn.tripMessage'),
      confirmLabel: t('movingOn.confirm'),
    });
    if (isConfirmed) {
      await onReset(scope);
      showToast(t('movingOn.done'));
    }
  }

  if (useIsReadOnly()) {
    return null;
  }
  return (
    <Button
      variant="secondary"
      icon={faArrowRotateLeft}
      label={t('movingOn.action')}
      onPress={() => void confirmReset().catch(showErrorToast)}
    />
  );
}
