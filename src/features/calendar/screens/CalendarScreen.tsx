import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { buildCalendarEntries } from '../../../../domain/calendar/entries';
import { getMonthRange } from '../../../../domain/calendar/months';
import { addMonths } from '../../../../domain/dates/calendarDates';
import type { ScreenProps } from '../../../navigation/types';
import { usePreferences } from '../../../store/preferences';
import { useActor, useCrew, useHousehold, useTable, useToday } from '../../../sync/hooks';
import { useOpenEntry } from '../hooks/useOpenEntry';
import { CalendarView, type CalendarLayout } from './CalendarScreen.view';

const AGENDA_PAGE_MONTH_COUNT = 3;

export function CalendarScreen({ navigation, route }: ScreenProps<'Calendar'>): ReactElement {
  const { timezone } = useActor();
  const { country, region } = useHousehold();
  const today = useToday();
  const crew = useCrew();
  const events = useTable('events');
  const trips = useTable('trips');
  const absences = useTable('absences');
  const areHolidaysShown = usePreferences(preferences => preferences.areHolidaysShown);
  const [layout, setLayout] = useState<CalendarLayout>('month');
  const [agendaMonthCount, setAgendaMonthCount] = useState(AGENDA_PAGE_MONTH_COUNT);
  const [chosenPersonId, setChosenPersonId] = useState<string | null>(null);
  // The chosen person can leave the household while the filter is on.
  const personId = crew.find(person => person.id === chosenPersonId)?.id ?? null;
  const selectedDate = route.params?.date ?? today;
  const { fromDate, toDate } =
    layout === 'month'
      ? getMonthRange(selectedDate)
      : { ...getMonthRange(addMonths(today, agendaMonthCount - 1)), fromDate: today };

  const entriesByDate = useMemo(
    () =>
      buildCalendarEntries(
        { events, trips, absences },
        { fromDate, toDate, timezone, personId },
        areHolidaysShown ? { country, region } : null,
      ),
    [
      events,
      trips,
      absences,
      fromDate,
      toDate,
      timezone,
      personId,
      areHolidaysShown,
      country,
      region,
    ],
  );
  // Without a date, the selection follows today past midnight.
  const selectDate = useCallback(
    (date: string) => navigation.setParams({ date: date === today ? undefined : date }),
    [navigation, today],
  );

  return (
    <CalendarView
      layout={layout}
      selectedDate={selectedDate}
      entriesByDate={entriesByDate}
      today={today}
      timezone={timezone}
      crew={crew}
      persons={useTable('persons')}
      selectedPersonId={personId}
      holidays={{
        region,
        isShown: areHolidaysShown,
        onChange: isShown => usePreferences.setState({ areHolidaysShown: isShown }),
      }}
      onSelectLayout={setLayout}
      onSelectDate={selectDate}
      onSelectPerson={setChosenPersonId}
      onExtendAgenda={() => setAgendaMonthCount(agendaMonthCount + AGENDA_PAGE_MONTH_COUNT)}
      onOpenEntry={useOpenEntry()}
      onAddEvent={() =>
        navigation.navigate('EventEditor', {
          date: layout === 'month' ? selectedDate : today,
          personId,
        })
      }
    />
  );
}
