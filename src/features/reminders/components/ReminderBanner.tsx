import { faBellSlash } from '@fortawesome/free-solid-svg-icons/faBellSlash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components';
import { useReminderState } from '../hooks/useReminderState';
import { useRingStatus } from '../hooks/useRingStatus';

/** Says why reminders do not ring on time. A tap leads to the remedy. */
export function ReminderBanner(): ReactElement | null {
  const { t } = useTranslation('reminders');
  const { status, onResolve } = useRingStatus();
  const hasUpcomingReminders = useReminderState(state => state.hasUpcomingReminders);
  if (
    status === 'ready' ||
    status === 'undetermined' ||
    (status === 'inexact' && !hasUpcomingReminders)
  ) {
    return null;
  }
  return (
    <Banner tone="warning" icon={faBellSlash} message={t(`banner.${status}`)} onPress={onResolve} />
  );
}
