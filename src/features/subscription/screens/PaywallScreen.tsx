import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getLocalDate } from '../../../../domain/dates/zonedTime';
import { isWritable } from '../../../../domain/subscription/status';
import { showToast } from '../../../components';
import { describeError } from '../../../i18n/errorMessages';
import type { ScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services/ServicesContext';
import { usePersonSession } from '../../../session/sessionContexts';

import { useActor, useHousehold, useRow } from '../../../sync/hooks';
import { ActivationCodeSheet } from '../components/ActivationCodeSheet';
import { usePurchase } from '../hooks/usePurchase';
import { AskOwnerView, PaywallView } from './PaywallScreen.view';

interface CodePrompt {
  resolve: (code: string | null) => void;
}

interface OwnerPaywallProps {
  onActivated: () => void;
  onOpen: (routeName: 'SwitchHousehold' | 'Settings') => void;
}

function OwnerPaywall({ onActivated, onOpen }: OwnerPaywallProps): ReactElement {
  const { billing } = useServices();
  const { api } = usePersonSession();
  const { subscriptionStatus, timezone } = useActor();
  const { subscriptionExpiresAt } = useHousehold();

  const [codePrompt, setCodePrompt] = useState<CodePrompt | null>(null);
  const planQuery = useQuery({ queryKey: ['plan'], queryFn: () => billing.getPlan(api) });
  const purchase = usePurchase(
    { requestActivationCode: () => new Promise(resolve => setCodePrompt({ resolve })) },
    onActivated,
  );
  const error = purchase.error ?? planQuery.error;

  function resolveCodePrompt(code: string | null): void {
    codePrompt?.resolve(code);
    setCodePrompt(null);
  }

  return (
    <>
      <PaywallView
        status={subscriptionStatus}
        expiryDate={subscriptionExpiresAt && getLocalDate(subscriptionExpiresAt, timezone)}
        plan={planQuery.data ?? null}
        pendingAction={purchase.isPending ? purchase.variables : null}
        errorMessage={error && describeError(error)}
        onAction={purchase.mutate}
        onRetry={() =>
          purchase.isError ? purchase.mutate(purchase.variables) : void planQuery.refetch()
        }
        onOpen={onOpen}
      />
      <ActivationCodeSheet isOpen={codePrompt !== null} onAnswer={resolveCodePrompt} />
    </>
  );
}

/** Closes once the Owner has renewed. */
function MemberPaywall({
  onActivated,
  onClose,
}: {
  onActivated: () => void;
  onClose: () => void;
}): ReactElement {
  const { subscriptionStatus } = useActor();
  const owner = useRow('persons', useHousehold().ownerId);
  const handleActivation = useEffectEvent(onActivated);

  useEffect(() => {
    if (subscriptionStatus === 'active') {
      handleActivation();
    }
  }, [subscriptionStatus]);

  return (
    <AskOwnerView
      ownerName={owner?.displayName ?? ''}
      isReadOnly={!isWritable(subscriptionStatus)}
      onClose={onClose}
    />
  );
}

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>): ReactElement {
  const { t } = useTranslation('subscription');
  const { role, subscriptionStatus } = useActor();

  function leavePaywall(): void {
    // After the first purchase, the navigator itself replaces the Paywall with the tabs.
    if (subscriptionStatus !== 'none') {
      showToast(t('activated'));
      navigation.popTo('Tabs');
    }
  }

  if (role !== 'owner') {
    return <MemberPaywall onActivated={leavePaywall} onClose={() => navigation.goBack()} />;
  }
  return (
    <OwnerPaywall onActivated={leavePaywall} onOpen={routeName => navigation.navigate(routeName)} />
  );
}
