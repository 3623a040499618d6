import { faFlagCheckered } from '@fortawesome/free-solid-svg-icons/faFlagCheckered';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findNextUnbookedDate } from '../../../../domain/travel/itinerary';
import { calculateTripTotals } from '../../../../domain/travel/trips';
import { Banner, EditButton, Screen, Tabs } from '../../../components';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import { BudgetCard } from '../components/BudgetCard';
import { ExpensesTab } from '../components/ExpensesTab';
import { StageButton, type StageButtonProps } from '../components/StageButton';
import { StagesTab, type StagesTabProps } from '../components/StagesTab';
import { StaySheet, type StayActions } from '../components/StaySheet';
import { StaysTab } from '../components/StaysTab';
import { TonightCard } from '../components/TonightCard';

const TAB_NAMES = ['stages', 'stays', 'expenses'] as const;
export type TripTabName = (typeof TAB_NAMES)[number];

interface TripDetailViewProps extends StagesTabProps, StageButtonProps {
  today: string;
  tabName: TripTabName;
  stayActions: StayActions;
  onSelectTab: (tabName: TripTabName) => void;
  onEditTrip: () => void;
  onAddStay: (checkIn: string, nights: number) => void;
  onShareItinerary: () => void;
  onAddExpense: () => void;
  onOpenExpense: (transactionId: string) => void;
}

export function TripDetailView(props: TripDetailViewProps): ReactElement {
  const { trip, content, today, tabName, onAddStay } = props;
  const { itinerary, transactions } = content;
  const { t } = useTranslation('travel');
  const isReadOnly = useIsReadOnly();
  const [openStayId, setOpenStayId] = useState<string | null>(null);
  const stays = itinerary.flatMap(entry => entry.stay ?? []);
  const addStayAction = {
    label: t('stays.add'),
    icon: faPlus,
    onPress: () => onAddStay(findNextUnbookedDate(itinerary, today) ?? trip.startDate, 1),
  };
  const addExpenseAction = { label: t('expenses.add'), icon: faPlus, onPress: props.onAddExpense };
  const floatingActions = {
    stages: undefined,
    stays: stays.length > 0 ? addStayAction : undefined,
    expenses: transactions.length > 0 ? addExpenseAction : undefined,
  };
  const budgetCard = <BudgetCard totals={calculateTripTotals(trip, transactions)} />;
  const overview = (
    <>
      {budgetCard}
      {trip.completedAt === null && trip.stage !== 'homeReset' && (
        <TonightCard
          itinerary={itinerary}
          today={today}
          onOpenStay={setOpenStayId}
          onBookTonight={() => onAddStay(today, 1)}
        />
      )}
      {trip.completedAt !== null && (
        <Banner tone="success" icon={faFlagCheckered} message={t('trip.completed')} />
      )}
    </>
  );

  return (
    <Screen
      title={trip.name}
      titleActions={
        !isReadOnly && (
          <EditButton accessibilityLabel={t('tripEditor.editTitle')} onPress={props.onEditTrip} />
        )
      }
      tabs={
        <Tabs
          options={TAB_NAMES.map(value => ({ value, label: t(`trip.tabs.${value}`) }))}
          value={tabName}
          onChange={props.onSelectTab}
        />
      }
      floatingAction={floatingActions[tabName]}
      footer={tabName === 'stages' && !isReadOnly && <StageButton {...props} />}
    >
      {tabName === 'stages' && <StagesTab {...props} header={overview} />}
      {tabName === 'stays' && (
        <StaysTab
          itinerary={itinerary}
          today={today}
          header={overview}
          addAction={addStayAction}
          onOpenStay={setOpenStayId}
          onBookNights={({ checkIn, nights }) => onAddStay(checkIn, nights)}
          onShareItinerary={props.onShareItinerary}
        />
      )}
      {tabName === 'expenses' && (
        <ExpensesTab
          {...props}
          header={budgetCard}
          addAction={addExpenseAction}
          onOpenStay={setOpenStayId}
        />
      )}
      <StaySheet
        stay={stays.find(stay => stay.id === openStayId) ?? null}
        today={today}
        actions={props.stayActions}
        onClose={() => setOpenStayId(null)}
      />
    </Screen>
  );
}
