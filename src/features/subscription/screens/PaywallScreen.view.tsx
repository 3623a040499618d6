import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Plan, SubscriptionStatus } from '../../../../domain/subscription/status';
import { WelcomeScene } from '../../../assets/illustrations/WelcomeScene';
import { Button, ErrorBanner, Screen, ScrollContent, Skeleton, Text } from '../../../components';
import { formatDateWithYear } from '../../../i18n/format';
import { spacing } from '../../../theme';
import { PlanCard } from '../components/PlanCard';
import type { PurchaseAction } from '../hooks/usePurchase';

function Introduction({
  heading,
  description,
}: {
  heading: string;
  description: string;
}): ReactElement {
  return (
    <>
      <WelcomeScene aspectRatio={2.2} />
      <View style={{ gap: spacing.xs }}>
        <Text role="heading" variant="title">
          {heading}
        </Text>
        <Text color="secondaryText">{description}</Text>
      </View>
    </>
  );
}

interface PaywallViewProps {
  status: SubscriptionStatus;
  expiryDate: string | null;
  /** `null` until it has loaded. */
  plan: Plan | null;
  pendingAction: PurchaseAction | null;
  errorMessage: string | null;
  onAction: (action: PurchaseAction) => void;
  onRetry: () => void;
  onOpen: (routeName: 'SwitchHousehold' | 'Settings') => void;
}

export function PaywallView({
  status,
  expiryDate,
  plan,
  pendingAction,
  errorMessage,
  onAction,
  onRetry,
  onOpen,
}: PaywallViewProps): ReactElement {
  const { t } = useTranslation(['subscription', 'common']);
  const footer =
    errorMessage === null ? (
      <Button
        label={t(`purchase.${status}`)}
        isBusy={pendingAction === 'purchase'}
        isDisabled={plan === null || pendingAction === 'restore'}
        onPress={() => onAction('purchase')}
      />
    ) : (
      <>
        <ErrorBanner message={t('unchanged', { reason: errorMessage })} />
        <Button label={t('common:actions.retry')} onPress={onRetry} />
      </>
    );
  return (
    <Screen title={t('title')} footer={footer}>
      <ScrollContent>
        <Introduction
          heading={t(`headings.${status}`)}
          description={t(`descriptions.${status}`, {
            date: expiryDate && formatDateWithYear(expiryDate),
          })}
        />
        {plan !== null && <PlanCard plan={plan} />}
        {plan === null && errorMessage === null && <Skeleton />}
        <View>
          {plan !== null && errorMessage !== null && (
            <Button
              variant="plain"
              label={t(`purchase.${status}`)}
              onPress={() => onAction('purchase')}
            />
          )}
          <Button
            variant="plain"
            label={t('restore')}
            isBusy={pendingAction === 'restore'}
            isDisabled={pendingAction === 'purchase'}
            onPress={() => onAction('restore')}
          />
          {status === 'none' && (
            <>
              <Button
                variant="plain"
                label={t('joinInstead')}
                onPress={() => onOpen('SwitchHousehold')}
              />
              <Button variant="plain" label={t('settings')} onPress={() => onOpen('Settings')} />
            </>
          )}
        </View>
      </ScrollContent>
    </Screen>
  );
}

export function AskOwnerView({
  ownerName,
  isReadOnly,
  onClose,
}: {
  ownerName: string;
  isReadOnly: boolean;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('subscription');
  return (
    <Screen
      title={t('title')}
      footer={<Button label={t(isReadOnly ? 'keepReading' : 'keepGoing')} onPress={onClose} />}
    >
      <ScrollContent>
        <Introduction
          heading={t('headings.member')}
          description={t(isReadOnly ? 'descriptions.member' : 'descriptions.memberGrace', {
            ownerName,
          })}
        />
      </ScrollContent>
    </Screen>
  );
}
