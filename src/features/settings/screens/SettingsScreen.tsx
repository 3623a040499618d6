import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isAloneInHousehold } from '../../../../domain/crew/persons';
import type { ScreenProps } from '../../../navigation/types';
import { useSignOut } from '../../../session/useSignOut';
import { usePreferences } from '../../../store/preferences';
import { useActor, useCrew, useCurrentPerson, useHousehold } from '../../../sync/hooks';
import { useAccount } from '../hooks/useAccount';
import { useExport } from '../hooks/useExport';
import { SettingsView } from './SettingsScreen.view';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation('settings');
  const person = useCurrentPerson();
  const signOut = useSignOut();
  return (
    <SettingsView
      person={person}
      email={useAccount().data?.email ?? null}
      householdName={useHousehold().name}
      subscriptionStatus={useActor().subscriptionStatus}
      isAlone={isAloneInHousehold(useCrew())}
      colorScheme={usePreferences(preferences => preferences.colorScheme)}
      onColorSchemeChange={colorScheme => usePreferences.setState({ colorScheme })}
      onOpen={routeName => navigation.navigate(routeName)}
      onExport={useExport()}
      onSignOut={() => signOut(person.hasEmail ? undefined : t('signOutWithoutEmail'))}
    />
  );
}
