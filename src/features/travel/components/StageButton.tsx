import { faFlagCheckered } from '@fortawesome/free-solid-svg-icons/faFlagCheckered';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Trip, TripStage } from '../../../../domain/travel/rows';
import { getNextStage } from '../../../../domain/travel/trips';
import { Button } from '../../../components';

export interface StageButtonProps {
  trip: Trip;
  stage: TripStage;
  onSelectStage: (stage: TripStage) => void;
  onComplete: () => void;
  onReopen: () => void;
}

/** The trip's main action: the next stage, finishing, or reopening. */
export function StageButton({
  trip,
  stage,
  onSelectStage,
  onComplete,
  onReopen,
}: StageButtonProps): ReactElement {
  const { t } = useTranslation('travel');
  const nextStage = getNextStage(stage);
  if (trip.completedAt !== null) {
    return <Button variant="secondary" label={t('trip.reopen')} onPress={onReopen} />;
  }
  if (nextStage === null) {
    return <Button icon={faFlagCheckered} label={t('trip.finish')} onPress={onComplete} />;
  }
  return (
    <Button
      label={t('trip.nextStage', { name: t(`stages.${nextStage}`) })}
      onPress={() => onSelectStage(nextStage)}
    />
  );
}
