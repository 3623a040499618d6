import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faUserPlus } from '@fortawesome/free-solid-svg-icons/faUserPlus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isAppUser } from '../../../../domain/crew/persons';
import { MAX_APP_USER_COUNT, type Person } from '../../../../domain/crew/rows';
import {
  Avatar,
  Button,
  Card,
  ErrorBanner,
  ProgressBar,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
  Section,
  Text,
} from '../../../components';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import { OpenInvites, type OpenInvitesProps } from '../components/OpenInvites';

interface CrewViewProps extends OpenInvitesProps {
  householdName: string;
  crew: Person[];
  isGeneratingCode: boolean;
  errorMessage: string | null;
  onGenerateCode: () => void;
  onSelectPerson: (person: Person) => void;
  onAddManagedPerson: () => void;
}

export function CrewView({
  householdName,
  crew,
  isGeneratingCode,
  errorMessage,
  onGenerateCode,
  onSelectPerson,
  onAddManagedPerson,
  ...inviteProps
}: CrewViewProps): ReactElement {
  const { t } = useTranslation('crew');
  const isReadOnly = useIsReadOnly();
  const appUsers = crew.filter(isAppUser);
  const managedPersons = crew.filter(person => person.role === 'managed');
  const seatsText = t('seats', { usedCount: appUsers.length, seatCount: MAX_APP_USER_COUNT });
  const footer = (
    <>
      <ErrorBanner message={errorMessage} />
      <Button
        icon={faUserPlus}
        label={t('invite.generate')}
        isBusy={isGeneratingCode}
        onPress={onGenerateCode}
      />
    </>
  );
  return (
    <Screen title={t('title')} footer={!isReadOnly && footer}>
      <ScrollContent>
        <Card>
          <Text variant="title">{householdName}</Text>
          <ProgressBar label={seatsText} value={appUsers.length} maximum={MAX_APP_USER_COUNT} />
          <Text variant="supporting">{seatsText}</Text>
        </Card>
        <OpenInvites {...inviteProps} />
        <Section title={t('appUsers')}>
          <RowGroup>
            {appUsers.map(person => (
              <Row
                key={person.id}
                leading={<Avatar person={person} size={44} />}
                title={person.displayName}
                subtitle={t(person.role === 'owner' ? 'roles.owner' : 'roles.member')}
                onPress={person.role === 'owner' ? undefined : () => onSelectPerson(person)}
              />
            ))}
          </RowGroup>
        </Section>
        {(managedPersons.length > 0 || !isReadOnly) && (
          <Section title={t('managedPersons')} detail={t('noSeat')}>
            <RowGroup>
              {managedPersons.map(person => (
                <Row
                  key={person.id}
                  leading={<Avatar person={person} size={44} />}
                  title={person.displayName}
                  subtitle={t('caredForBy', {
                    carerName: crew.find(carer => carer.id === person.carerId)?.displayName,
                  })}
                  onPress={() => onSelectPerson(person)}
                />
              ))}
              {!isReadOnly && (
                <Row
                  icon={faPlus}
                  title={t('addManagedPerson')}
                  titleColor="primary"
                  trailing={null}
                  onPress={onAddManagedPerson}
                />
              )}
            </RowGroup>
          </Section>
        )}
      </ScrollContent>
    </Screen>
  );
}
