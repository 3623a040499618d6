import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getPersonName } from '../../../../domain/crew/persons';
import { isSharedCost } from '../../../../domain/money/permissions';
import type { Transaction } from '../../../../domain/money/rows';
import {
  Button,
  Card,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
  Section,
  Text,
} from '../../../components';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import { formatLongDate } from '../../../i18n/format';
import { getCategoryIcon } from '../categories';
import { ShareList } from '../components/ShareList';
import type { MoneyViewer } from '../hooks/useMoneyViewer';
import { AmountFigure } from '../components/AmountFigure';

interface TransactionDetailViewProps {
  transaction: Transaction;
  viewer: MoneyViewer;
  /** Present for a shared cost in the viewer's own budget. It also works while read-only. */
  onStopSharing?: () => void;
}

export function TransactionDetailView({
  transaction,
  viewer,
  onStopSharing,
}: TransactionDetailViewProps): ReactElement {
  const { t } = useTranslation('money');
  const { amountCents, category, date, note, paidBy, sharedWith, shareCents } = transaction;
  const isReadOnly = useIsReadOnly();
  const isShared = isSharedCost(transaction);
  return (
    <Screen title={t(isShared ? 'transaction.sharedCost' : 'budget.spending')}>
      <ScrollContent>
        <Card>
          <View>
            {note !== '' && <Text variant="label">{note}</Text>}
            <AmountFigure amountCents={amountCents} />
          </View>
        </Card>
        <RowGroup>
          <Row
            icon={faUser}
            title={t('transaction.paidBy')}
            subtitle={getPersonName(viewer.persons, paidBy)}
          />
          <Row
            icon={faCalendarDay}
            title={t('date')}
            subtitle={formatLongDate(date, viewer.today)}
          />
          <Row icon={getCategoryIcon(category)} title={t('category')} subtitle={category} />
        </RowGroup>
        {isShared && (
          <Section title={t('transaction.shares')}>
            <ShareList
              participants={sharedWith.flatMap(id => viewer.persons.get(id) ?? [])}
              shareCents={shareCents}
            />
          </Section>
        )}
        {onStopSharing && (
          <Button
            variant="secondary"
            icon={faLock}
            label={t('transaction.stopSharing')}
            onPress={onStopSharing}
          />
        )}
        {!isReadOnly && <Text variant="supporting">{t('transaction.notEditable')}</Text>}
      </ScrollContent>
    </Screen>
  );
}
