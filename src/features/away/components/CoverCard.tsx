import { faUserClock } from '@fortawesome/free-solid-svg-icons/faUserClock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { AffectedOccurrence } from '../../../../domain/absences/affectedOccurrences';
import { isAwayOn, type CoverChoice } from '../../../../domain/absences/cover';
import type { Absence } from '../../../../domain/absences/rows';
import type { Person } from '../../../../domain/crew/rows';
import { Card, Chip, ChipGroup, RowText, type BadgeProps } from '../../../components';
import { formatLongDate } from '../../../i18n/format';

interface CoverCardProps extends AffectedOccurrence {
  choice: CoverChoice | undefined;
  candidates: Person[];
  absences: readonly Absence[];
  today: string;
  /** `null` skips the occurrence. */
  onChoose: (coverPersonId: string | null) => void;
}

export function CoverCard({
  task,
  occurrence,
  choice,
  candidates,
  absences,
  today,
  onChoose,
}: CoverCardProps): ReactElement {
  const { t } = useTranslation('away');
  const date = formatLongDate(occurrence.dueDate, today);
  const coverPerson = candidates.find(person => person.id === choice?.coverPersonId);
  const badges: BadgeProps[] =
    coverPerson && isAwayOn(absences, coverPerson.id, occurrence.dueDate)
      ? [
          {
            label: t('cover.coverIsAway', { name: coverPerson.displayName }),
            tone: 'danger',
            icon: faUserClock,
          },
        ]
      : [];
  return (
    <Card>
      <View style={{ flexDirection: 'row' }}>
        <RowText title={task.title} subtitle={date} badges={badges} />
      </View>
      <ChipGroup label={t('cover.choiceLabel', { title: task.title, date })}>
        {candidates.map(person => (
          <Chip
            key={person.id}
            label={person.displayName}
            person={person}
            isSelected={person === coverPerson}
            onPress={() => onChoose(person.id)}
          />
        ))}
        <Chip
          label={t('cover.skip')}
          isSelected={choice?.coverPersonId === null}
          onPress={() => onChoose(null)}
        />
      </ChipGroup>
    </Card>
  );
}
