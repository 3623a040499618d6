import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { calculateBalanceCents, type Debt } from '../../../../domain/money/balances';
import { Avatar, Card, Row, RowGroup, Section, Text } from '../../../components';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import { formatAmount } from '../../../i18n/format';
import type { MoneyViewer } from '../hooks/useMoneyViewer';
import { describeDebt } from '../describeMoney';
import { AmountFigure } from './AmountFigure';

interface BalancesProps {
  debts: readonly Debt[];
  viewer: MoneyViewer;
  onRepay: (debt: Debt) => void;
}

function OverallBalance({ balanceCents }: { balanceCents: number }): ReactElement {
  const { t } = useTranslation('money');
  const directionLabel = t(balanceCents > 0 ? 'shared.owed' : 'shared.owing');
  return (
    <Card>
      <View accessible>
        <Text variant="label" color="secondaryText">
          {balanceCents === 0 ? t('shared.even') : directionLabel}
        </Text>
        <AmountFigure
          amountCents={Math.abs(balanceCents)}
          color={balanceCents > 0 ? 'success' : 'text'}
        />
      </View>
    </Card>
  );
}

export function Balances({ debts, viewer, onRepay }: BalancesProps): ReactElement {
  const { t } = useTranslation('money');
  const isReadOnly = useIsReadOnly();

  function renderDebt(debt: Debt): ReactElement {
    const otherPerson = viewer.persons.get(
      debt.debtorId === viewer.personId ? debt.creditorId : debt.debtorId,
    );
    return (
      <Row
        key={`${debt.debtorId}/${debt.creditorId}`}
        leading={otherPerson && <Avatar person={otherPerson} size={44} />}
        title={describeDebt(debt, viewer)}
        subtitle={otherPerson?.removedAt && t('shared.leftHousehold')}
        value={formatAmount(debt.amountCents)}
        onPress={isReadOnly ? undefined : () => onRepay(debt)}
      />
    );
  }

  if (debts.length === 0) {
    return (
      <RowGroup>
        <Row
          icon={faCheck}
          iconTone="success"
          title={t('shared.settled')}
          subtitle={t('shared.settledDetail')}
        />
      </RowGroup>
    );
  }
  return (
    <>
      <OverallBalance balanceCents={calculateBalanceCents(debts, viewer.personId)} />
      <Section title={t('shared.debts')}>
        <RowGroup>{debts.map(renderDebt)}</RowGroup>
        {!isReadOnly && <Text variant="supporting">{t('shared.repaymentHint')}</Text>}
      </Section>
    </>
  );
}
