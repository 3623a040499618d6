import { faTicket } from '@fortawesome/free-solid-svg-icons/faTicket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { compareStrings } from '../../../../domain/core/lists';
import type { Invite } from '../../../../domain/crew/rows';
import { HOUR_MS } from '../../../../domain/dates/durations';
import { Button, Row, RowGroup, Section } from '../../../components';
import { formatInviteCode } from './InviteSheet';

export interface OpenInvitesProps {
  invites: readonly Invite[];
  now: Date;
  onShowCode: (code: string) => void;
  onRevokeInvite: (inviteId: string) => void;
}

export function OpenInvites({
  invites,
  now,
  onShowCode,
  onRevokeInvite,
}: OpenInvitesProps): ReactElement | null {
  const { t } = useTranslation('crew');
  const openInvites = invites
    .filter(invite => invite.usedBy === null && new Date(invite.expiresAt) > now)
    .sort((left, right) => compareStrings(right.expiresAt, left.expiresAt));

  function formatTimeLeft({ expiresAt }: Invite): string {
    const remainingHours = (Date.parse(expiresAt) - now.getTime()) / HOUR_MS;
    return remainingHours < 1
      ? t('invite.underAnHourLeft')
      : t('invite.hoursLeft', { count: Math.round(remainingHours) });
  }

  if (openInvites.length === 0) {
    return null;
  }
  return (
    <Section title={t('invite.open')}>
      <RowGroup>
        {openInvites.map(invite => (
          <View key={invite.id} style={styles.invite}>
            <View style={styles.code}>
              <Row
                icon={faTicket}
                title={formatInviteCode(invite.code)}
                subtitle={formatTimeLeft(invite)}
                trailing={null}
                onPress={() => onShowCode(invite.code)}
              />
            </View>
            <Button
              variant="plain"
              label={t('invite.revoke')}
              onPress={() => onRevokeInvite(invite.id)}
            />
          </View>
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  invite: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  code: { flexGrow: 1, flexBasis: '65%' },
});
