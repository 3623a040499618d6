import { faShareFromSquare } from '@fortawesome/free-solid-svg-icons/faShareFromSquare';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RecordRow } from '../../../../domain/records/rows';
import {
  Banner,
  Button,
  Card,
  RowGroup,
  Sheet,
  showErrorToast,
  SwitchRow,
  Text,
} from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import type { VisiblePhoto } from '../../../sync/photos/photoState';
import { buildCopyText } from '../describeRecord';
import type { RecordViewer } from '../viewer';

interface SendCopyProps {
  record: RecordRow;
  photos: readonly VisiblePhoto[];
  viewer: RecordViewer;
  onClose: () => void;
}

function CopyPreview({ record, photos, viewer, onClose }: SendCopyProps): ReactElement {
  const { t } = useTranslation('records');
  const { sharing } = useServices();
  const [includesPhotos, setIncludesPhotos] = useState(true);
  const message = buildCopyText(record, viewer);
  const uris = photos.flatMap(photo => photo.uri ?? []);
  const missingCount = photos.length - uris.length;

  function sendCopy(): void {
    onClose();
    sharing
      .shareContent({ title: record.title, message, imageUris: includesPhotos ? uris : [] })
      .catch(showErrorToast);
  }

  return (
    <>
      <Card>
        <Text>{message}</Text>
      </Card>
      {uris.length > 0 && (
        <RowGroup>
          <SwitchRow
            label={t('copy.includePhotos', { count: uris.length })}
            value={includesPhotos}
            onChange={setIncludesPhotos}
          />
        </RowGroup>
      )}
      {missingCount > 0 && (
        <Text variant="supporting">{t('copy.missingPhotos', { count: missingCount })}</Text>
      )}
      <Banner tone="warning" icon={faTriangleExclamation} message={t('copy.warning')} />
      <Button icon={faShareFromSquare} label={t('copy.send')} onPress={sendCopy} />
    </>
  );
}

export function SendCopySheet({
  isOpen,
  ...props
}: SendCopyProps & { isOpen: boolean }): ReactElement {
  const { t } = useTranslation('records');
  return (
    <Sheet isOpen={isOpen} title={t('copy.title')} onClose={props.onClose}>
      <CopyPreview {...props} />
    </Sheet>
  );
}
