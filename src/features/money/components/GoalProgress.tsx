import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isGoalReached } from '../../../../domain/money/goals';
import type { SavingsGoal } from '../../../../domain/money/rows';
import { Badge, ProgressBar, SplitLine, Text } from '../../../components';
import { formatShortDate } from '../../../i18n/format';

/** A goal's bar, with its figures and its target date or completion below. */
export function GoalProgress({
  goal,
  today,
  summary,
}: {
  goal: SavingsGoal;
  today: string;
  summary: string;
}): ReactElement {
  const { t } = useTranslation('money');
  const { savedCents, targetCents, targetDate } = goal;
  const isReached = isGoalReached(goal);
  return (
    <>
      <ProgressBar
        label={summary}
        value={savedCents}
        maximum={targetCents}
        tone={isReached ? 'success' : 'primary'}
      />
      <SplitLine>
        <Text variant="supporting">{summary}</Text>
        {isReached && <Badge tone="success" icon={faCheck} label={t('goals.reached')} />}
        {!isReached && targetDate !== null && (
          <Badge
            tone={targetDate < today ? 'warning' : 'neutral'}
            label={t(targetDate < today ? 'goals.pastTargetDate' : 'goals.targetDate', {
              date: formatShortDate(targetDate, today),
            })}
          />
        )}
      </SplitLine>
    </>
  );
}
