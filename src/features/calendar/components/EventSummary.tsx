import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faEarthOceania } from '@fortawesome/free-solid-svg-icons/faEarthOceania';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faRepeat } from '@fortawesome/free-solid-svg-icons/faRepeat';
import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { EventOccurrence } from '../../../../domain/calendar/occurrences';
import { getEventRecurrence } from '../../../../domain/calendar/schedule';
import type { Person } from '../../../../domain/crew/rows';
import { Card, describeRecurrence, IconTile, Row, RowGroup, Text } from '../../../components';
import { formatList, joinDetails } from '../../../i18n/format';
import { spacing } from '../../../theme';
import {
  describeOccurrenceDates,
  describeOccurrenceTimes,
  describeReminder,
  describeTimezone,
} from '../describeEvent';
import { APPEARANCES } from '../entryAppearance';

export interface EventSummaryProps {
  occurrence: EventOccurrence;
  today: string;
  timezone: string;
  crew: Person[];
}

export function EventSummary({
  occurrence,
  today,
  timezone,
  crew,
}: EventSummaryProps): ReactElement {
  const { t } = useTranslation('calendar');
  const { event } = occurrence;
  const viewerTimes = describeOccurrenceTimes(occurrence, today, timezone);
  const eventZoneTimes = describeOccurrenceTimes(occurrence, today, event.timezone);
  const names = crew
    .filter(person => event.personIds.includes(person.id))
    .map(person => person.displayName);
  return (
    <>
      <Card>
        <View style={styles.heading}>
          <IconTile {...APPEARANCES[event.type]} />
          <View style={styles.titles}>
            <Text role="heading" variant="title">
              {event.title}
            </Text>
            <Text variant="supporting">
              {joinDetails(t(`types.${event.type}`), event.important && t('fields.important'))}
            </Text>
          </View>
        </View>
        {event.note !== '' && <Text selectable>{event.note}</Text>}
      </Card>
      <RowGroup>
        <Row
          icon={faClock}
          title={describeOccurrenceDates(occurrence, today)}
          subtitle={viewerTimes}
        />
        {eventZoneTimes !== viewerTimes && (
          <Row
            icon={faEarthOceania}
            title={describeTimezone(event.timezone)}
            subtitle={eventZoneTimes}
          />
        )}
        {event.rrule !== null && (
          <Row icon={faRepeat} title={describeRecurrence(getEventRecurrence(event))} />
        )}
        {event.location !== '' && (
          <Row icon={faLocationDot} title={t('fields.location')} subtitle={event.location} />
        )}
        {names.length > 0 && (
          <Row icon={faUser} title={t('fields.persons')} subtitle={formatList(names)} />
        )}
        {event.reminderMinutes !== null && (
          <Row
            icon={faBell}
            title={t('fields.reminder')}
            subtitle={describeReminder(event.reminderMinutes, event.allDay)}
          />
        )}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.m },
  titles: { flex: 1 },
});
