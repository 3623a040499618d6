import { faArrowsRotate } from '@fortawesome/free-solid-svg-icons/faArrowsRotate';
import { faBriefcase } from '@fortawesome/free-solid-svg-icons/faBriefcase';
import { faCakeCandles } from '@fortawesome/free-solid-svg-icons/faCakeCandles';
import { faCalendarCheck } from '@fortawesome/free-solid-svg-icons/faCalendarCheck';
import { faPersonRunning } from '@fortawesome/free-solid-svg-icons/faPersonRunning';
import { faRoute } from '@fortawesome/free-solid-svg-icons/faRoute';
import { faSuitcaseRolling } from '@fortawesome/free-solid-svg-icons/faSuitcaseRolling';
import { faUmbrellaBeach } from '@fortawesome/free-solid-svg-icons/faUmbrellaBeach';
import type { CalendarEntry } from '../../../domain/calendar/entries';
import type { IconDefinition } from '../../components';
import type { Tone } from '../../theme';

interface Appearance {
  icon: IconDefinition;
  tone: Tone;
}

/** By event type, or by the kind of any other entry. */
export const APPEARANCES = {
  appointment: { icon: faCalendarCheck, tone: 'primary' },
  activity: { icon: faPersonRunning, tone: 'success' },
  shift: { icon: faBriefcase, tone: 'warning' },
  birthday: { icon: faCakeCandles, tone: 'danger' },
  holiday: { icon: faUmbrellaBeach, tone: 'neutral' },
  trip: { icon: faRoute, tone: 'success' },
  absence: { icon: faSuitcaseRolling, tone: 'neutral' },
  renewal: { icon: faArrowsRotate, tone: 'warning' },
} satisfies Record<string, Appearance>;

export function getEntryAppearance(entry: CalendarEntry): Appearance {
  if (entry.kind !== 'event') {
    return APPEARANCES[entry.kind];
  }
  const { type, visibility } = entry.occurrence.event;
  return visibility === 'private' ? { ...APPEARANCES[type], tone: 'private' } : APPEARANCES[type];
}
