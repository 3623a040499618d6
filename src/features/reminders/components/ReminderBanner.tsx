import { faBellSlash } from '@fortawesome/free-solid-svg-icons/faBellSlash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components';
import { useReminderState } from '../hooks/useReminderState';
import { useDeliveryStatus } from '../hooks/useDeliveryStatus';

interface ReminderBannerViewProps {
  status: 'denied' | 'failed' | 'inexact';
  onResolve: () => void;
}

export function ReminderBannerView({ status, onResolve }: ReminderBannerViewProps): ReactElement {
  const { t } = useTranslation('reminders');
  return (
    <Banner tone="warning" icon={faBellSlash} message={t(`banner.${status}`)} onPress={onResolve} />
  );
}

/** Says why reminders do not ring on time. A tap leads to the remedy. */
export function ReminderBanner(): ReactElement | null {
  const { status, onResolve } = useDeliveryStatus();
  const hasUpcomingReminders = useReminderState(state => state.hasUpcomingReminders);
  if (
    status === 'denied' ||
    status === 'failed' ||
    (status === 'inexact' && hasUpcomingReminders)
  ) {
    return <ReminderBannerView status={status} onResolve={onResolve} />;
  }
  return null;
}
