import { faArrowUpRightFromSquare } from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';
import { faBookMedical } from '@fortawesome/free-solid-svg-icons/faBookMedical';
import { faEarthOceania } from '@fortawesome/free-solid-svg-icons/faEarthOceania';
import { faPhone } from '@fortawesome/free-solid-svg-icons/faPhone';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Disclaimer,
  Icon,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
  Section,
  SelectRow,
  Text,
} from '../../../components';
import { joinDetails } from '../../../i18n/format';
import type { EmergencyContact } from '../../records';
import { EmergencyCallButton } from '../components/EmergencyCallButton';
import { LocationCard, type LocationCardProps } from '../components/LocationCard';
import {
  FIRST_AID_LINKS,
  NUMBERS_BY_COUNTRY,
  SAFETY_COUNTRIES,
  type SafetyCountry,
} from '../emergencyNumbers';

interface SafetyViewProps extends LocationCardProps {
  country: SafetyCountry;
  isAbroad: boolean;
  contacts: EmergencyContact[];
  onCountryChange: (country: SafetyCountry) => void;
  onDial: (phoneNumber: string) => void;
  onOpenUrl: (url: string) => void;
}

export function SafetyView({
  country,
  isAbroad,
  contacts,
  onCountryChange,
  onDial,
  onOpenUrl,
  ...locationProps
}: SafetyViewProps): ReactElement {
  const { t } = useTranslation('safety');
  const numbers = NUMBERS_BY_COUNTRY[country];
  return (
    <Screen title={t('title')}>
      <ScrollContent>
        {(isAbroad || country === 'other') && (
          <Banner
            tone="warning"
            icon={country === 'other' ? faTriangleExclamation : faEarthOceania}
            message={
              country === 'other'
                ? t('unknownCountry')
                : t('abroad', { country: t(`countries.${country}`) })
            }
          />
        )}
        {numbers.emergency.map(number => (
          <EmergencyCallButton key={number.service} {...number} onDial={onDial} />
        ))}
        <LocationCard {...locationProps} />
        <Text variant="supporting">{t('coverage')}</Text>
        <RowGroup>
          <SelectRow
            icon={faEarthOceania}
            label={t('country')}
            options={SAFETY_COUNTRIES.map(value => ({ value, label: t(`countries.${value}`) }))}
            value={country}
            onChange={onCountryChange}
          />
        </RowGroup>
        {contacts.length > 0 && (
          <Section title={t('contacts')}>
            <RowGroup>
              {contacts.map(({ recordId, name, description, phoneNumber }) => (
                <Row
                  key={recordId}
                  icon={faPhone}
                  iconTone="private"
                  title={name}
                  subtitle={joinDetails(phoneNumber, description)}
                  onPress={() => onDial(phoneNumber)}
                />
              ))}
            </RowGroup>
          </Section>
        )}
        {numbers.other && (
          <Section title={t('otherNumbers')}>
            <RowGroup>
              {numbers.other.map(({ service, phoneNumber }) => (
                <Row
                  key={service}
                  icon={faPhone}
                  iconTone="danger"
                  title={t(`services.${service}`)}
                  subtitle={phoneNumber}
                  onPress={() => onDial(phoneNumber)}
                />
              ))}
            </RowGroup>
          </Section>
        )}
        <Section title={t('firstAid.title')} detail={t('firstAid.detail')}>
          <RowGroup>
            {FIRST_AID_LINKS.map(({ provider, url }) => (
              <Row
                key={provider}
                icon={faBookMedical}
                title={t(`firstAid.providers.${provider}`)}
                trailing={<Icon icon={faArrowUpRightFromSquare} size={16} color="outline" />}
                onPress={() => onOpenUrl(url)}
              />
            ))}
          </RowGroup>
        </Section>
        <Disclaimer />
      </ScrollContent>
    </Screen>
  );
}
