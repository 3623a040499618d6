import { faEye } from '@fortawesome/free-solid-svg-icons/faEye';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faPhone } from '@fortawesome/free-solid-svg-icons/faPhone';
import { faShareFromSquare } from '@fortawesome/free-solid-svg-icons/faShareFromSquare';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getLocalDate } from '../../../../domain/dates/zonedTime';
import { isShareableArea } from '../../../../domain/records/audience';
import { getRecordKind, type RecordKind } from '../../../../domain/records/categories';
import type { Photo } from '../../../../domain/records/photos/photo';
import type { Audience, MedicationDose, RecordRow } from '../../../../domain/records/rows';
import {
  Banner,
  Button,
  EditButton,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
  showErrorToast,
  Text,
} from '../../../components';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import { formatDateWithYear } from '../../../i18n/format';
import { useServices } from '../../../services/ServicesContext';
import type { VisiblePhoto } from '../../../sync/photos/photoState';
import { AudienceRow } from '../components/AudienceRow';
import { DoseSection, type DoseListeners } from '../components/DoseSection';
import { PhotoSection } from '../components/PhotoSection';
import { RecordSummary } from '../components/RecordSummary';
import { RenewalCard } from '../components/RenewalCard';
import { SendCopySheet } from '../components/SendCopySheet';
import { getEditorName, listRenewalBadges } from '../describeRecord';
import { canViewerEdit, type RecordViewer } from '../viewer';

interface SharingSectionProps {
  record: RecordRow;
  photos: readonly VisiblePhoto[];
  viewer: RecordViewer;
  onChangeAudience: (audience: Audience) => void;
}

interface RecordDetailViewProps extends SharingSectionProps, DoseListeners {
  /** Latest first. */
  doses: readonly MedicationDose[];
  onEdit: (kind: RecordKind) => void;
  onRenew: (nextDate: string) => void;
  onAddPhoto: (photo: Photo) => Promise<void>;
  onOpenPhoto: (photoIndex: number) => void;
}

function SharingSection({
  record,
  photos,
  viewer,
  onChangeAudience,
}: SharingSectionProps): ReactElement {
  const { t } = useTranslation('records');
  const [isCopyOpen, setIsCopyOpen] = useState(false);
  if (!isShareableArea(record.area)) {
    return <Banner tone="private" icon={faLock} message={t('editor.authorOnly')} />;
  }
  if (!canViewerEdit(viewer, record)) {
    return (
      <Banner
        tone="primary"
        icon={faEye}
        message={t('detail.recipientNotice', { name: getEditorName(record, viewer) })}
      />
    );
  }
  return (
    <>
      <RowGroup>
        <AudienceRow audience={record} viewer={viewer} onChange={onChangeAudience} />
        <Row
          icon={faShareFromSquare}
          title={t('copy.title')}
          subtitle={t('copy.description')}
          onPress={() => setIsCopyOpen(true)}
        />
      </RowGroup>
      <SendCopySheet
        isOpen={isCopyOpen}
        record={record}
        photos={photos}
        viewer={viewer}
        onClose={() => setIsCopyOpen(false)}
      />
    </>
  );
}

export function RecordDetailView({
  record,
  doses,
  photos,
  viewer,
  onEdit,
  onChangeAudience,
  onRenew,
  onAddPhoto,
  onOpenPhoto,
  ...doseListeners
}: RecordDetailViewProps): ReactElement {
  const { t } = useTranslation(['records', 'common']);
  const { linking } = useServices();
  const kind = getRecordKind(record);
  const isEditable = !useIsReadOnly() && canViewerEdit(viewer, record);
  const { phoneNumber, renewalDate, updatedAt } = record;
  return (
    <Screen
      title={t(`kinds.${kind}.name`)}
      titleActions={isEditable && <EditButton onPress={() => onEdit(kind)} />}
      footer={
        phoneNumber !== '' && (
          <Button
            icon={faPhone}
            label={t('detail.call', { name: phoneNumber })}
            onPress={() => void linking.dialNumber(phoneNumber).catch(showErrorToast)}
          />
        )
      }
    >
      <ScrollContent>
        <RecordSummary record={record} viewer={viewer} />
        {kind === 'medication' && (
          <DoseSection
            medication={record}
            doses={doses}
            viewer={viewer}
            canLog={isEditable}
            {...doseListeners}
          />
        )}
        {renewalDate !== null && (
          <RenewalCard
            renewalDate={renewalDate}
            today={viewer.today}
            badges={listRenewalBadges(record, viewer.today)}
            canRenew={isEditable}
            onRenew={onRenew}
          />
        )}
        <SharingSection
          record={record}
          photos={photos}
          viewer={viewer}
          onChangeAudience={onChangeAudience}
        />
        <PhotoSection
          photos={photos}
          canAdd={isEditable}
          onAdd={onAddPhoto}
          onPress={onOpenPhoto}
        />
        <Text variant="supporting" align="center">
          {t('detail.updated', {
            date: formatDateWithYear(getLocalDate(updatedAt, viewer.timezone)),
          })}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
