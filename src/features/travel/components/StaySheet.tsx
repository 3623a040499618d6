import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { faCopy } from '@fortawesome/free-solid-svg-icons/faCopy';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faPhone } from '@fortawesome/free-solid-svg-icons/faPhone';
import { faReceipt } from '@fortawesome/free-solid-svg-icons/faReceipt';
import { faTicket } from '@fortawesome/free-solid-svg-icons/faTicket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getCheckOutDate } from '../../../../domain/travel/itinerary';
import type { TripStay } from '../../../../domain/travel/rows';
import { Button, Icon, Row, RowGroup, Sheet, showErrorToast, showToast } from '../../../components';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import { formatAmount, formatLongDate } from '../../../i18n/format';
import { useServices } from '../../../services/ServicesContext';
import { formatStayDates } from '../describeTrip';

export interface StayActions {
  onPaidChange: (stayId: string, paid: boolean) => void;
  onEdit: (stayId: string) => void;
}

interface StaySheetProps {
  /** The sheet is closed while this is null. */
  stay: TripStay | null;
  today: string;
  actions: StayActions;
  onClose: () => void;
}

function StayDetails({ stay, today }: { stay: TripStay; today: string }): ReactElement {
  const { t } = useTranslation('travel');
  const { clipboard, linking } = useServices();
  const copyIcon = <Icon icon={faCopy} color="outline" />;

  function copyText(text: string): void {
    clipboard.copyText(text);
    showToast(t('stays.copied'));
  }

  return (
    <RowGroup>
      <Row
        icon={faCalendarDay}
        title={t('stays.checkOut')}
        subtitle={formatLongDate(getCheckOutDate(stay), today)}
      />
      {stay.address !== '' && (
        <Row
          icon={faLocationDot}
          title={t('stayEditor.address')}
          subtitle={stay.address}
          trailing={copyIcon}
          onPress={() => copyText(stay.address)}
        />
      )}
      {stay.phone !== '' && (
        <Row
          icon={faPhone}
          title={t('stays.call')}
          subtitle={stay.phone}
          onPress={() => void linking.dialNumber(stay.phone).catch(showErrorToast)}
        />
      )}
      {stay.bookingReference !== '' && (
        <Row
          icon={faTicket}
          title={t('stayEditor.bookingReference')}
          subtitle={stay.bookingReference}
          trailing={copyIcon}
          onPress={() => copyText(stay.bookingReference)}
        />
      )}
      {stay.costCents > 0 && (
        <Row
          icon={faReceipt}
          title={t(stay.paid ? 'stays.paid' : 'stays.unpaid')}
          value={formatAmount(stay.costCents)}
        />
      )}
    </RowGroup>
  );
}

export function StaySheet({ stay, today, actions, onClose }: StaySheetProps): ReactElement {
  const { t } = useTranslation('travel');
  const isReadOnly = useIsReadOnly();

  function togglePaid({ id, paid }: TripStay): void {
    onClose();
    actions.onPaidChange(id, !paid);
  }

  function editStay({ id }: TripStay): void {
    onClose();
    actions.onEdit(id);
  }

  return (
    <Sheet
      isOpen={stay !== null}
      title={stay?.place ?? ''}
      subtitle={stay ? formatStayDates(stay, today) : undefined}
      onClose={onClose}
    >
      {stay && <StayDetails stay={stay} today={today} />}
      {stay && !isReadOnly && (
        <>
          {stay.costCents > 0 && (
            <Button
              variant={stay.paid ? 'secondary' : 'primary'}
              label={t(stay.paid ? 'stays.markUnpaid' : 'stays.markPaid')}
              onPress={() => togglePaid(stay)}
            />
          )}
          <Button
            variant="secondary"
            icon={faPen}
            label={t('stayEditor.editTitle')}
            onPress={() => editStay(stay)}
          />
        </>
      )}
    </Sheet>
  );
}
