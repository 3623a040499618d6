import { faCopy } from '@fortawesome/free-solid-svg-icons/faCopy';
import { faHouse } from '@fortawesome/free-solid-svg-icons/faHouse';
import { faRotateRight } from '@fortawesome/free-solid-svg-icons/faRotateRight';
import { faSuitcase } from '@fortawesome/free-solid-svg-icons/faSuitcase';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isItemChecked } from '../../../../domain/checklists/checklist';
import {
  STAY_DIRECTIONS,
  type RegularStay,
  type RegularStayItem,
  type StayDirection,
} from '../../../../domain/regularStays/rows';
import {
  calculateListProgress,
  listUncopiedItems,
  type StayLists,
} from '../../../../domain/regularStays/stayLists';
import {
  AddItemRow,
  Button,
  Card,
  CardList,
  ChecklistRow,
  EditButton,
  EmptyState,
  ProgressBar,
  requestConfirmation,
  RowGroup,
  Screen,
  SectionTitle,
  Tabs,
} from '../../../components';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';

interface RegularStayViewProps {
  stay: RegularStay;
  lists: StayLists;
  direction: StayDirection;
  onSelectDirection: (direction: StayDirection) => void;
  onCheckedChange: (item: RegularStayItem, isChecked: boolean) => void;
  onOpenItem: (itemId: string) => void;
  onAddItems: (texts: string[]) => Promise<void>;
  onCopyGoingItems: () => void;
  onStartNextVisit: () => void;
  onEditStay: () => void;
}

export function RegularStayView({
  stay,
  lists,
  direction,
  onSelectDirection,
  onCheckedChange,
  onOpenItem,
  onAddItems,
  onCopyGoingItems,
  onStartNextVisit,
  onEditStay,
}: RegularStayViewProps): ReactElement {
  const { t } = useTranslation('regularStays');
  const isEditable = !useIsReadOnly();
  const progress = calculateListProgress(stay, lists[direction]);
  const isPacked = progress.checkedCount === progress.itemCount;
  const progressText = isPacked ? t('stay.allPacked') : t('stay.progress', progress);
  const hasTicks =
    calculateListProgress(stay, [...lists.going, ...lists.returning]).checkedCount > 0;
  const uncopiedCount = direction === 'returning' ? listUncopiedItems(lists).length : 0;

  async function confirmNextVisit(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('stay.nextVisitTitle'),
      message: t('stay.nextVisitMessage'),
      confirmLabel: t('stay.nextVisit'),
    });
    if (isConfirmed) {
      onStartNextVisit();
    }
  }

  const progressCard = (
    <Card>
      <SectionTitle title={progressText} detail={stay.frequency || undefined} />
      <ProgressBar
        label={progressText}
        value={progress.checkedCount}
        maximum={progress.itemCount}
        tone={isPacked ? 'success' : 'primary'}
      />
    </Card>
  );
  const listActions = (
    <>
      <RowGroup>
        <AddItemRow onAdd={onAddItems} />
      </RowGroup>
      {uncopiedCount > 0 && (
        <Button
          variant="secondary"
          icon={faCopy}
          label={t('stay.copy', { count: uncopiedCount })}
          onPress={onCopyGoingItems}
        />
      )}
    </>
  );

  return (
    <Screen
      title={stay.name}
      titleActions={
        isEditable && <EditButton accessibilityLabel={t('stay.edit')} onPress={onEditStay} />
      }
      tabs={
        <Tabs
          options={STAY_DIRECTIONS.map(value => ({ value, label: t(`directions.${value}`) }))}
          value={direction}
          onChange={onSelectDirection}
        />
      }
      footer={
        isEditable &&
        hasTicks && (
          <Button
            icon={faRotateRight}
            label={t('stay.nextVisit')}
            onPress={() => void confirmNextVisit()}
          />
        )
      }
    >
      <CardList
        hasTextInputs
        sections={[{ key: direction, items: lists[direction] }]}
        getItemKey={item => item.id}
        renderItem={item => (
          <ChecklistRow
            title={item.text}
            isChecked={isItemChecked(item.checkedAt, stay.resetAt)}
            onCheckedChange={isChecked => onCheckedChange(item, isChecked)}
            onOpen={() => onOpenItem(item.id)}
          />
        )}
        header={progress.itemCount > 0 && progressCard}
        emptyState={
          <EmptyState
            icon={direction === 'going' ? faSuitcase : faHouse}
            message={t('stay.emptyList')}
            detail={isEditable ? t(`stay.emptyLists.${direction}`) : undefined}
          />
        }
        footer={isEditable && listActions}
      />
    </Screen>
  );
}
