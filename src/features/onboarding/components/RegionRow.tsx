import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { REGIONS, type Region } from '../../../../domain/crew/rows';
import { SelectRow } from '../../../components';

interface RegionRowProps {
  value: Region | null;
  error?: string;
  onChange: (region: Region) => void;
}

export function RegionRow(props: RegionRowProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const options = REGIONS.map(region => ({ value: region, label: t(`regions.${region}`) }));
  return (
    <SelectRow
      icon={faLocationDot}
      label={t('household.region')}
      placeholder={t('household.regionPlaceholder')}
      options={options}
      {...props}
    />
  );
}
