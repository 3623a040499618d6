import { faArrowsRotate } from '@fortawesome/free-solid-svg-icons/faArrowsRotate';
import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateNextRenewalDate } from '../../../../domain/records/renewals';
import { DateRow, Row, RowGroup, Sheet, type BadgeProps } from '../../../components';
import { formatDateWithYear } from '../../../i18n/format';

const TERM_MONTH_COUNTS = [1, 3, 6, 12, 60];

interface RenewalProps {
  renewalDate: string;
  today: string;
  onRenew: (nextDate: string) => void;
}

export function RenewalSheet({
  isOpen,
  renewalDate,
  today,
  onRenew,
  onClose,
}: RenewalProps & { isOpen: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation('records');

  function chooseDate(nextDate: string): void {
    onClose();
    onRenew(nextDate);
  }

  function renderTerm(monthCount: number): ReactElement {
    const nextDate = calculateNextRenewalDate(renewalDate, monthCount, today);
    return (
      <Row
        key={monthCount}
        title={
          monthCount < 12
            ? t('renewal.months', { count: monthCount })
            : t('renewal.years', { count: monthCount / 12 })
        }
        subtitle={formatDateWithYear(nextDate)}
        onPress={() => chooseDate(nextDate)}
      />
    );
  }

  return (
    <Sheet isOpen={isOpen} title={t('renewal.sheetTitle')} onClose={onClose}>
      <RowGroup>{TERM_MONTH_COUNTS.map(renderTerm)}</RowGroup>
      <RowGroup>
        <DateRow
          label={t('renewal.otherDate')}
          value={null}
          today={today}
          minimumDate={today}
          onChange={chooseDate}
        />
      </RowGroup>
    </Sheet>
  );
}

export function RenewalCard({
  badges,
  canRenew,
  ...props
}: RenewalProps & { badges: BadgeProps[]; canRenew: boolean }): ReactElement {
  const { t } = useTranslation('records');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <RowGroup>
        <Row
          icon={faCalendarDay}
          title={t('fields.renewalDate')}
          subtitle={formatDateWithYear(props.renewalDate)}
          badges={badges}
        />
        {canRenew && (
          <Row
            icon={faArrowsRotate}
            title={t('renewal.renewed')}
            titleColor="primary"
            subtitle={t('renewal.renewedDescription')}
            onPress={() => setIsOpen(true)}
          />
        )}
      </RowGroup>
      <RenewalSheet {...props} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
