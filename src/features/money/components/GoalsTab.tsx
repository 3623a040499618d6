import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faPiggyBank } from '@fortawesome/free-solid-svg-icons/faPiggyBank';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sortGoals } from '../../../../domain/money/goals';
import { MONEY_SCOPES, type SavingsGoal } from '../../../../domain/money/rows';
import {
  CardList,
  Disclaimer,
  EmptyState,
  FlatTouchable,
  Icon,
  IconTile,
  Text,
  type Action,
} from '../../../components';
import { spacing } from '../../../theme';
import { formatPartOfTotal } from '../describeMoney';
import { GoalProgress } from './GoalProgress';

interface GoalsTabProps {
  goals: readonly SavingsGoal[];
  today: string;
  addAction: Action;
  onOpenGoal: (goalId: string) => void;
}

export function GoalsTab({ goals, today, addAction, onOpenGoal }: GoalsTabProps): ReactElement {
  const { t } = useTranslation('money');
  const sections = MONEY_SCOPES.map(scope => ({
    key: scope,
    title: t(`goals.sections.${scope}`),
    detail: scope === 'personal' ? t('onlyMe') : undefined,
    items: sortGoals(goals.filter(goal => goal.scope === scope)),
  }));

  function renderGoal(goal: SavingsGoal): ReactElement {
    const summary = formatPartOfTotal(goal.savedCents, goal.targetCents);
    return (
      <FlatTouchable
        role="button"
        aria-label={`${goal.name}, ${summary}`}
        onPress={() => onOpenGoal(goal.id)}
        style={styles.goal}
      >
        <View style={styles.titleLine}>
          <IconTile icon={faPiggyBank} tone={goal.scope === 'personal' ? 'private' : 'primary'} />
          <Text variant="label" style={styles.name}>
            {goal.name}
          </Text>
          <Icon icon={faChevronRight} size={16} color="outline" />
        </View>
        <GoalProgress goal={goal} today={today} summary={summary} />
      </FlatTouchable>
    );
  }

  return (
    <CardList
      sections={sections}
      getItemKey={goal => goal.id}
      renderItem={renderGoal}
      emptyState={
        <EmptyState
          icon={faPiggyBank}
          message={t('goals.empty')}
          detail={t('goals.emptyDetail')}
          action={addAction}
        />
      }
      footer={<Disclaimer />}
    />
  );
}

const styles = StyleSheet.create({
  goal: { padding: spacing.l, gap: spacing.m },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.m },
  name: { flex: 1 },
});
