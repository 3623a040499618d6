import { faClipboardCheck } from '@fortawesome/free-solid-svg-icons/faClipboardCheck';
import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Table } from '../../../../domain/core/tables';
import type { Trip, TripStage } from '../../../../domain/travel/rows';
import {
  calculateCheckProgress,
  calculatePackingProgress,
  calculateStageProgress,
} from '../../../../domain/travel/trips';
import { EmptyState, Row, RowGroup, type CardSection } from '../../../components';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import type { CheckActions } from '../hooks/useCheckActions';
import type { PackingActions } from '../hooks/usePackingActions';
import { usePackingFilter } from '../hooks/usePackingFilter';
import type { TripContent } from '../hooks/useTripContent';
import { formatProgress } from '../describeTrip';
import { buildCheckRows } from './checkRows';
import { FilterChips } from './FilterChips';
import { MixedRowList, type MixedRow } from './MixedRowList';
import { MovingOnButton } from './MovingOnButton';
import { buildPackingSections } from './packingSections';
import { StageStepper } from './StageStepper';

const ON_ROAD_STAGES: readonly TripStage[] = ['setUp', 'enjoy', 'packDown'];

export interface StagesTabProps {
  trip: Trip;
  content: TripContent;
  persons: Table<'persons'>;
  stage: TripStage;
  checkActions: CheckActions;
  packingActions: PackingActions;
  onSelectStage: (stage: TripStage) => void;
  onOpenDepartureCheck: () => void;
}

export function StagesTab({
  trip,
  content,
  persons,
  stage,
  checkActions,
  packingActions,
  onSelectStage,
  onOpenDepartureCheck,
  header,
}: StagesTabProps & { header: ReactNode }): ReactElement {
  const { t } = useTranslation('travel');
  const canAdd = !useIsReadOnly();
  const { checkItems, packingItems } = content;
  const filter = usePackingFilter(packingItems, persons);
  const scope = { tripId: trip.id, setupType: trip.setupType };
  const checkRows = buildCheckRows(checkItems, {
    scope,
    checklist: stage,
    actions: checkActions,
    canAdd,
  });
  const departureItems = checkItems.filter(item => item.checklist === 'preDeparture');
  const isPacking = stage === 'pack';
  const isOnRoad = ON_ROAD_STAGES.includes(stage);

  function buildPackSections(): CardSection<MixedRow>[] {
    const sections = buildPackingSections(packingItems, {
      persons,
      actions: packingActions,
      canAdd: canAdd && !filter.isActive,
      isItemVisible: filter.matchesItem,
      formatDetail: items => formatProgress(calculatePackingProgress(items)),
    });
    return filter.isActive
      ? sections
      : [...sections, { key: stage, title: t('trip.loading'), items: checkRows }];
  }

  return (
    <MixedRowList
      // Each stage starts at the top of its list.
      key={stage}
      sections={isPacking ? buildPackSections() : [{ key: stage, items: checkRows }]}
      header={
        <>
          {header}
          <StageStepper
            selectedStage={stage}
            getProgress={stepStage => calculateStageProgress(trip.id, stepStage, content)}
            onSelect={onSelectStage}
          />
          {isPacking && packingItems.length > 0 && (
            <FilterChips label={t('packing.filter')} {...filter} />
          )}
        </>
      }
      emptyState={
        <EmptyState
          icon={faListCheck}
          message={t(isPacking && filter.isActive ? 'packing.allPacked' : 'checks.emptyList')}
        />
      }
      footer={
        (isPacking || isOnRoad) && (
          <>
            <RowGroup>
              <Row
                icon={faClipboardCheck}
                title={t('checks.title')}
                subtitle={formatProgress(calculateCheckProgress(departureItems))}
                onPress={onOpenDepartureCheck}
              />
            </RowGroup>
            {isOnRoad && <MovingOnButton scope={scope} onReset={checkActions.onReset} />}
          </>
        )
      }
    />
  );
}
