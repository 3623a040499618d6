import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faSuitcaseRolling } from '@fortawesome/free-solid-svg-icons/faSuitcaseRolling';
import { faUserClock } from '@fortawesome/free-solid-svg-icons/faUserClock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AbsenceSummary } from '../../../../domain/absences/absenceSummaries';
import { ABSENCE_STATES } from '../../../../domain/absences/rows';
import type { Person } from '../../../../domain/crew/rows';
import { Avatar, CardList, EmptyState, Row, Screen, type BadgeProps } from '../../../components';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import { formatDateRange, formatList } from '../../../i18n/format';

interface AwayViewProps {
  summaries: AbsenceSummary[];
  today: string;
  canEditAbsence: (absentPerson: Person) => boolean;
  /** Without an id, it adds an absence. */
  onEditAbsence: (absenceId?: string) => void;
}

export function AwayView({
  summaries,
  today,
  canEditAbsence,
  onEditAbsence,
}: AwayViewProps): ReactElement {
  const { t } = useTranslation('away');
  const isReadOnly = useIsReadOnly();
  const addAction = { label: t('add'), icon: faPlus, onPress: onEditAbsence };

  function listBadges({
    absence,
    state,
    coverPersons,
    uncoveredCount,
  }: AbsenceSummary): BadgeProps[] {
    const badges: BadgeProps[] = [];
    if (coverPersons.length > 0) {
      const names = formatList(coverPersons.map(person => person.displayName));
      badges.push({
        label: t('coveredBy', { names }),
        tone: state === 'ended' ? 'neutral' : 'success',
      });
    } else if (absence.isSkippedByDefault) {
      badges.push({ label: t('allSkipped'), tone: 'neutral' });
    }
    if (uncoveredCount > 0) {
      badges.push({
        label: t('uncovered', { count: uncoveredCount }),
        tone: 'danger',
        icon: faUserClock,
      });
    }
    return badges;
  }

  function renderSummary(summary: AbsenceSummary): ReactElement {
    const { absence, person } = summary;
    return (
      <Row
        leading={<Avatar person={person} size={44} />}
        title={person.displayName}
        subtitle={formatDateRange(absence.from, absence.to, today)}
        badges={listBadges(summary)}
        onPress={
          !isReadOnly && canEditAbsence(person) ? () => onEditAbsence(absence.id) : undefined
        }
      />
    );
  }

  return (
    <Screen title={t('title')} floatingAction={summaries.length > 0 ? addAction : undefined}>
      <CardList
        sections={ABSENCE_STATES.map(state => ({
          key: state,
          title: t(`states.${state}`),
          items: summaries.filter(summary => summary.state === state),
        }))}
        getItemKey={summary => summary.absence.id}
        renderItem={renderSummary}
        emptyState={
          <EmptyState
            icon={faSuitcaseRolling}
            message={t('empty')}
            detail={t('emptyDetail')}
            action={addAction}
          />
        }
      />
    </Screen>
  );
}
