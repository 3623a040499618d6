import { faCloudArrowDown } from '@fortawesome/free-solid-svg-icons/faCloudArrowDown';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  PageTitle,
  Screen,
  ScrollContent,
  Skeleton,
} from '../../../components';

interface StartupViewProps {
  errorMessage: string | null;
  onRetry: () => Promise<void>;
  onSignOut: () => void;
}

export function StartupView({ errorMessage, onRetry, onSignOut }: StartupViewProps): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const retry = useMutation({ mutationFn: onRetry });
  return (
    <Screen title={t('startup.title')}>
      <ScrollContent>
        <PageTitle title={t('startup.title')} subtitle={t('startup.description')} />
        {errorMessage === null ? (
          <>
            <Skeleton />
            <Skeleton rowCount={2} />
          </>
        ) : (
          <>
            <EmptyState
              icon={faCloudArrowDown}
              tone="warning"
              message={t('startup.failed')}
              detail={errorMessage}
            />
            <Button
              label={t('common:actions.retry')}
              isBusy={retry.isPending}
              onPress={retry.mutate}
            />
            <Button variant="plain" label={t('common:signOut.action')} onPress={onSignOut} />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
