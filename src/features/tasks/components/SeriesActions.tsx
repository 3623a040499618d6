import { faCalendarPlus } from '@fortawesome/free-solid-svg-icons/faCalendarPlus';
import { faPause } from '@fortawesome/free-solid-svg-icons/faPause';
import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isPausedOn, type Pause } from '../../../../domain/tasks/schedule';
import { DateRow, Row, RowGroup, showErrorToast, showToast } from '../../../components';
import { describePause } from '../describeTask';
import type { TaskForm } from '../taskForm';
import { PauseSheet, type PauseValues } from './PauseSheet';

export interface PauseControls {
  pause: Pause;
  onPause: (values: PauseValues) => Promise<void>;
  onResume: () => Promise<void>;
}

/** Pause and resume take effect at once. The date of a change is saved with the form. */
export function SeriesActions({
  form,
  today,
  pause,
  onPause,
  onResume,
}: PauseControls & { form: TaskForm; today: string }): ReactElement {
  const { t } = useTranslation('tasks');
  const [isPauseSheetOpen, setIsPauseSheetOpen] = useState(false);
  const effectiveDate = useController({ control: form.control, name: 'effectiveDate' });
  const pauseText = describePause(pause, today);

  async function savePause(values: PauseValues): Promise<void> {
    await onPause(values);
    setIsPauseSheetOpen(false);
    showToast(t('pause.saved'));
  }

  return (
    <>
      <RowGroup>
        <Row
          icon={faPause}
          iconTone={pauseText === null ? 'primary' : 'warning'}
          title={pauseText ?? t('pause.title')}
          onPress={() => setIsPauseSheetOpen(true)}
        />
        {pauseText !== null && (
          <Row
            icon={faPlay}
            title={t(isPausedOn(pause, today) ? 'pause.resume' : 'pause.cancel')}
            titleColor="primary"
            trailing={null}
            onPress={() =>
              void onResume().then(() => showToast(t('pause.resumed')), showErrorToast)
            }
          />
        )}
        <DateRow
          icon={faCalendarPlus}
          label={t('editor.changeFromDate')}
          placeholder={t('editor.changeFromToday')}
          today={today}
          minimumDate={today}
          value={effectiveDate.field.value}
          error={effectiveDate.fieldState.error?.message}
          onChange={effectiveDate.field.onChange}
          onClear={() => effectiveDate.field.onChange(null)}
        />
      </RowGroup>
      <PauseSheet
        isOpen={isPauseSheetOpen}
        pause={pause}
        today={today}
        onSubmit={savePause}
        onClose={() => setIsPauseSheetOpen(false)}
      />
    </>
  );
}
