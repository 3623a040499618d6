import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Region } from '../../../../domain/crew/rows';
import { LAST_HOLIDAY_YEAR } from '../../../../domain/holidays/publicHolidays';
import { RowGroup, SwitchRow } from '../../../components';

export interface HolidaySwitchProps {
  region: Region | null;
  isShown: boolean;
  onChange: (isShown: boolean) => void;
}

export function HolidaySwitch({ region, isShown, onChange }: HolidaySwitchProps): ReactElement {
  const { t } = useTranslation('calendar');
  return (
    <RowGroup>
      <SwitchRow
        label={t('holidays.label')}
        description={
          region === null
            ? t('holidays.noRegion')
            : t('holidays.coverage', { region, year: LAST_HOLIDAY_YEAR })
        }
        value={isShown}
        onChange={onChange}
      />
    </RowGroup>
  );
}
