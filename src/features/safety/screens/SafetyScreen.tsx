import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestError } from '../../../../domain/core/errors';
import { showErrorToast, showToast } from '../../../components';
import type { LocationFix } from '../../../services/geolocation';
import { useServices } from '../../../services/ServicesContext';
import { usePreferences } from '../../../store/preferences';
import { useHousehold } from '../../../sync/hooks';
import { useEmergencyContacts, type EmergencyContact } from '../../records';
import { formatCopiedLocation } from '../describeLocation';
import { toSafetyCountry, type SafetyCountry } from '../emergencyNumbers';
import { useLocation } from '../hooks/useLocation';
import { SafetyView } from './SafetyScreen.view';

interface SafetyProps {
  homeCountry: SafetyCountry;
  contacts: EmergencyContact[];
}

function Safety({ homeCountry, contacts }: SafetyProps): ReactElement {
  const { t } = useTranslation('safety');
  const { clipboard, linking } = useServices();
  const { location, now } = useLocation();
  const country = toSafetyCountry(usePreferences(state => state.visitedCountry) ?? homeCountry);

  function dialNumber(phoneNumber: string): void {
    linking.dialNumber(phoneNumber).catch((error: unknown) => {
      showErrorToast(
        new RequestError(400, 'dialler_unavailable', `dialNumber failed: ${String(error)}`),
      );
    });
  }

  function copyLocation(fix: LocationFix): void {
    clipboard.copyText(formatCopiedLocation(fix, now));
    showToast(t('location.copied'));
  }

  return (
    <SafetyView
      country={country}
      isAbroad={country !== homeCountry}
      contacts={contacts}
      location={location}
      now={now}
      onCountryChange={value =>
        usePreferences.setState({ visitedCountry: value === homeCountry ? null : value })
      }
      onDial={dialNumber}
      onCopy={copyLocation}
      onOpenUrl={url => void linking.openUrl(url).catch(showErrorToast)}
      onOpenSettings={() => void linking.openSettings().catch(showErrorToast)}
    />
  );
}

export function SafetyScreen(): ReactElement {
  return <Safety homeCountry="AU" contacts={[]} />;
}

export function SignedInSafetyScreen(): ReactElement {
  return (
    <Safety
      homeCountry={toSafetyCountry(useHousehold().country)}
      contacts={useEmergencyContacts()}
    />
  );
}
