import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Person } from '../../../../domain/crew/rows';
import { Avatar, Row, RowGroup } from '../../../components';
import { formatAmount } from '../../../i18n/format';

interface ShareListProps {
  participants: readonly Person[];
  /** In the order of `participants`. */
  shareCents: readonly number[];
}

export function ShareList({ participants, shareCents }: ShareListProps): ReactElement {
  const { t } = useTranslation('money');
  return (
    <RowGroup>
      {participants.map((person, index) => {
        const amount = formatAmount(shareCents[index] ?? 0);
        return (
          <View
            key={person.id}
            accessible
            role="group"
            aria-label={`${t('transaction.shareOf', { name: person.displayName })}, ${amount}`}
          >
            <Row leading={<Avatar person={person} />} title={person.displayName} value={amount} />
          </View>
        );
      })}
    </RowGroup>
  );
}
