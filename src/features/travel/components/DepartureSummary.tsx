import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getLocalDate } from '../../../../domain/dates/zonedTime';
import { findLastCheckedAt } from '../../../../domain/travel/checks';
import type { CheckItem } from '../../../../domain/travel/rows';
import { calculateCheckProgress } from '../../../../domain/travel/trips';
import { Banner, Card, ProgressBar, Text } from '../../../components';
import { formatInstantTime, formatRelativeDay, formatShortDate } from '../../../i18n/format';

interface DepartureSummaryProps {
  items: CheckItem[];
  today: string;
  timezone: string;
  children: ReactNode;
}

/** The progress of a pre-departure check, and when it was last ticked. */
export function DepartureSummary({
  items,
  today,
  timezone,
  children,
}: DepartureSummaryProps): ReactElement {
  const { t } = useTranslation('travel');
  const { checkedCount, itemCount } = calculateCheckProgress(items);
  const lastCheckedAt = findLastCheckedAt(items);
  const hasStaleTicks = items.some(
    ({ done, checkedAt }) =>
      done && checkedAt !== null && getLocalDate(checkedAt, timezone) < today,
  );
  const isComplete = itemCount > 0 && checkedCount === itemCount && !hasStaleTicks;
  const progressText = isComplete
    ? t('checks.complete')
    : t('checks.progress', { checkedCount, itemCount });

  function formatLastChecked(instant: string): string {
    const date = getLocalDate(instant, timezone);
    return t('checks.lastTicked', {
      day: formatRelativeDay(date, today)?.toLowerCase() ?? formatShortDate(date, today),
      time: formatInstantTime(instant, timezone),
    });
  }

  return (
    <Card>
      <View>
        <Text variant="heading" color={isComplete ? 'primary' : 'text'}>
          {progressText}
        </Text>
        <Text variant="supporting">
          {lastCheckedAt === null ? t('checks.neverTicked') : formatLastChecked(lastCheckedAt)}
        </Text>
      </View>
      <ProgressBar label={progressText} value={checkedCount} maximum={itemCount} />
      {hasStaleTicks && (
        <Banner tone="warning" icon={faClockRotateLeft} message={t('checks.stale')} />
      )}
      {children}
    </Card>
  );
}
