import { faCalendarDays } from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CalendarEntry } from '../../../../domain/calendar/entries';
import type { Person } from '../../../../domain/crew/rows';
import {
  Button,
  Card,
  CardList,
  EmptyState,
  PersonFilter,
  Screen,
  Section,
  Tabs,
  Text,
  type CardSection,
} from '../../../components';
import { formatDateWithYear, formatLongDate, formatRelativeDay } from '../../../i18n/format';
import { CalendarEntryRow, type EntryRowProps } from '../components/CalendarEntryRow';
import { HolidaySwitch, type HolidaySwitchProps } from '../components/HolidaySwitch';
import { MonthCard, type MonthCardProps } from '../components/MonthCard';

const LAYOUTS = ['month', 'agenda'] as const;
export type CalendarLayout = (typeof LAYOUTS)[number];

interface CalendarViewProps extends MonthCardProps, Omit<EntryRowProps, 'entry' | 'date'> {
  layout: CalendarLayout;
  crew: Person[];
  selectedPersonId: string | null;
  holidays: HolidaySwitchProps;
  onSelectLayout: (layout: CalendarLayout) => void;
  onSelectPerson: (personId: string | null) => void;
  onExtendAgenda: () => void;
  onAddEvent: () => void;
}

export function CalendarView({
  layout,
  selectedDate,
  entriesByDate,
  crew,
  selectedPersonId,
  holidays,
  onSelectDate,
  onSelectLayout,
  onSelectPerson,
  onExtendAgenda,
  onAddEvent,
  ...rowContext
}: CalendarViewProps): ReactElement {
  const { t } = useTranslation('calendar');
  const { today } = rowContext;
  const isMonth = layout === 'month';
  const dates = isMonth ? [selectedDate] : [...entriesByDate.keys()];
  const formatDay = (date: string): string =>
    formatRelativeDay(date, today) ?? formatLongDate(date, today);

  const sections = dates.flatMap((date): CardSection<{ date: string; entry: CalendarEntry }>[] => {
    const items = (entriesByDate.get(date) ?? []).map(entry => ({ date, entry }));
    const detail = isMonth ? t('entryCount', { count: items.length }) : undefined;
    return items.length === 0 ? [] : [{ key: date, title: formatDay(date), detail, items }];
  });
  const addAction = { label: t('addEvent'), icon: faPlus, onPress: onAddEvent };

  return (
    <Screen
      title={t('title')}
      tabs={
        <Tabs
          options={LAYOUTS.map(value => ({ value, label: t(`views.${value}`) }))}
          value={layout}
          onChange={onSelectLayout}
        />
      }
      floatingAction={isMonth || sections.length > 0 ? addAction : undefined}
    >
      <CardList
        key={layout}
        sections={sections}
        getItemKey={({ entry }) => entry.key}
        renderItem={item => <CalendarEntryRow {...item} {...rowContext} />}
        header={
          (isMonth || crew.length > 1) && (
            <>
              {crew.length > 1 && (
                <PersonFilter
                  persons={crew}
                  selectedId={selectedPersonId}
                  onSelect={onSelectPerson}
                />
              )}
              {isMonth && (
                <MonthCard
                  selectedDate={selectedDate}
                  today={today}
                  entriesByDate={entriesByDate}
                  onSelectDate={onSelectDate}
                />
              )}
            </>
          )
        }
        emptyState={
          isMonth ? (
            <Section title={formatDay(selectedDate)}>
              <Card>
                <Text variant="supporting">{t('emptyDay')}</Text>
              </Card>
            </Section>
          ) : (
            <EmptyState
              icon={faCalendarDays}
              message={t('agenda.empty')}
              detail={t('agenda.emptyDetail')}
              action={addAction}
            />
          )
        }
        footer={
          <>
            {!isMonth && (
              <>
                <Text variant="supporting" align="center">
                  {t('agenda.shownUntil', { date: formatDateWithYear(dates.at(-1) ?? today) })}
                </Text>
                <Button
                  variant="secondary"
                  label={t('agenda.showLater')}
                  onPress={onExtendAgenda}
                />
              </>
            )}
            <HolidaySwitch {...holidays} />
          </>
        }
      />
    </Screen>
  );
}
