import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { compareItemOrder } from '../../../../domain/checklists/checklist';
import { listCheckItems } from '../../../../domain/travel/checks';
import {
  TRIP_STAGES,
  type CheckItem,
  type SetupType,
  type TripStage,
} from '../../../../domain/travel/rows';
import { EmptyState, PageTitle, Row, Screen, type CardSection } from '../../../components';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import { buildAddRow, MixedRowList, type MixedRow } from '../components/MixedRowList';
import type { CheckActions } from '../hooks/useCheckActions';
import { formatNumberedStage } from '../describeTrip';

interface StageChecklistsViewProps {
  setupType: SetupType;
  checkItems: readonly CheckItem[];
  actions: CheckActions;
}

/** The templates that each new trip of `setupType` copies. They have no ticks. */
export function StageChecklistsView({
  setupType,
  checkItems,
  actions,
}: StageChecklistsViewProps): ReactElement {
  const { t } = useTranslation('travel');
  const isReadOnly = useIsReadOnly();
  const scope = { tripId: null, setupType };
  const templates = listCheckItems(checkItems, scope).sort(compareItemOrder);
  const title = t('stageChecklists.title');
  const setup = t(`setups.${setupType}`).toLowerCase();

  function buildSection(stage: TripStage): CardSection<MixedRow> {
    const rows = templates
      .filter(template => template.checklist === stage)
      .map(({ id, text }) => ({
        key: id,
        element: <Row title={text} onPress={isReadOnly ? undefined : () => actions.onOpen(id)} />,
      }));
    const addRow = buildAddRow(stage, texts => actions.onAdd(scope, stage, texts));
    return {
      key: stage,
      title: formatNumberedStage(stage),
      items: isReadOnly ? rows : [...rows, addRow],
    };
  }

  return (
    <Screen title={title}>
      <MixedRowList
        sections={TRIP_STAGES.map(buildSection)}
        header={<PageTitle title={title} subtitle={t('stageChecklists.subtitle', { setup })} />}
        emptyState={<EmptyState icon={faListCheck} message={t('checks.emptyList')} />}
      />
    </Screen>
  );
}
