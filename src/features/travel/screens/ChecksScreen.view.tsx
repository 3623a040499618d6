import { faClipboardCheck } from '@fortawesome/free-solid-svg-icons/faClipboardCheck';
import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';
import { faRoute } from '@fortawesome/free-solid-svg-icons/faRoute';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listCheckItems } from '../../../../domain/travel/checks';
import type { CheckItem, SetupType, Trip } from '../../../../domain/travel/rows';
import {
  Disclaimer,
  EmptyState,
  PageTitle,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
} from '../../../components';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import { joinDetails } from '../../../i18n/format';
import { buildCheckRows } from '../components/checkRows';
import { DepartureSummary } from '../components/DepartureSummary';
import { FilterChips } from '../components/FilterChips';
import { MixedRowList } from '../components/MixedRowList';
import { MovingOnButton } from '../components/MovingOnButton';
import type { CheckActions } from '../hooks/useCheckActions';

interface ChecksViewProps {
  /** The trips and setups whose checks can be selected. The first is selected initially. */
  trips: Trip[];
  setupTypes: SetupType[];
  checkItems: readonly CheckItem[];
  today: string;
  timezone: string;
  actions: CheckActions;
  onChooseSetups: () => void;
  onOpenStageChecklists: (setupType: SetupType) => void;
}

export function ChecksView({
  trips,
  setupTypes,
  checkItems,
  today,
  timezone,
  actions,
  onChooseSetups,
  onOpenStageChecklists,
}: ChecksViewProps): ReactElement {
  const { t } = useTranslation('travel');
  const canAdd = !useIsReadOnly();
  const [selectedValue, setSelectedValue] = useState<string>();
  const title = t('checks.title');
  const options = [
    ...trips.map(({ id, name, setupType }) => ({
      value: id,
      label: name,
      icon: faRoute,
      scope: { tripId: id, setupType },
    })),
    ...setupTypes.map(setupType => ({
      value: setupType,
      label: t(`setups.${setupType}`),
      scope: { tripId: null, setupType },
    })),
  ];
  const selectedOption = options.find(option => option.value === selectedValue) ?? options[0];

  if (!selectedOption) {
    return (
      <Screen title={title}>
        <ScrollContent>
          <PageTitle title={title} />
          <EmptyState
            icon={faClipboardCheck}
            message={t('checks.empty')}
            action={{ label: t('setupQuestion.choose'), onPress: onChooseSetups }}
          />
          <Disclaimer />
        </ScrollContent>
      </Screen>
    );
  }

  const { scope, label, value } = selectedOption;
  const checklist = 'preDeparture';
  const items = listCheckItems(checkItems, scope).filter(item => item.checklist === checklist);
  const setupName = t(`setups.${scope.setupType}`);
  return (
    <Screen title={title}>
      <MixedRowList
        sections={[
          { key: value, items: buildCheckRows(items, { scope, checklist, actions, canAdd }) },
        ]}
        header={
          <>
            <PageTitle
              title={title}
              subtitle={joinDetails(
                setupName,
                scope.tripId === null ? t('checks.withoutTrip') : label,
              )}
            />
            <FilterChips
              label={t('checks.scope')}
              options={options}
              value={value}
              onChange={setSelectedValue}
            />
            <DepartureSummary items={items} today={today} timezone={timezone}>
              <MovingOnButton scope={scope} onReset={actions.onReset} />
            </DepartureSummary>
          </>
        }
        footer={
          <>
            <RowGroup>
              <Row
                icon={faListCheck}
                title={t('stageChecklists.title')}
                subtitle={t('stageChecklists.subtitle', { setup: setupName.toLowerCase() })}
                onPress={() => onOpenStageChecklists(scope.setupType)}
              />
            </RowGroup>
            <Disclaimer />
          </>
        }
      />
    </Screen>
  );
}
