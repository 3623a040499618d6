import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faImages } from '@fortawesome/free-solid-svg-icons/faImages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { MAX_ATTACHMENT_COUNT } from '../../../../domain/records/attachments';
import type { Photo } from '../../../../domain/records/photos/photo';
import {
  Banner,
  ErrorBanner,
  Row,
  RowGroup,
  Section,
  showErrorToast,
  type BadgeProps,
} from '../../../components';
import { describeErrorCode } from '../../../i18n/errorMessages';
import { useServices } from '../../../services/ServicesContext';
import type { VisiblePhoto } from '../../../sync/photos/photoState';
import { spacing } from '../../../theme';
import { usePhotoPicker } from '../hooks/usePhotoPicker';
import { PhotoThumbnail } from './PhotoThumbnail';

const SOURCES = [
  { source: 'camera', icon: faCamera },
  { source: 'library', icon: faImages },
] as const;

interface PhotoSectionProps {
  photos: readonly VisiblePhoto[];
  canAdd: boolean;
  /** The photos belong to an unsaved record, so a tap removes one instead of opening it. */
  isDraft?: boolean;
  onAdd: (photo: Photo) => Promise<void> | void;
  onPress: (photoIndex: number) => void;
}

export function PhotoRefusal({ errorCode }: { errorCode: string }): ReactElement {
  const { linking } = useServices();
  const message = describeErrorCode(errorCode);
  return errorCode === 'camera_denied' ? (
    <Banner
      tone="warning"
      icon={faCamera}
      message={message}
      onPress={() => void linking.openSettings().catch(showErrorToast)}
    />
  ) : (
    <ErrorBanner message={message} />
  );
}

export function PhotoSection({
  photos,
  canAdd,
  isDraft = false,
  onAdd,
  onPress,
}: PhotoSectionProps): ReactElement | null {
  const { t } = useTranslation(['records', 'common']);
  const photoCount = photos.length;
  // With larger text, a badge needs a wider thumbnail.
  const cellWidth = useWindowDimensions().fontScale > 1.2 ? '50%' : '33.33%';
  const { pickPhotos, activeSource, errorCodes } = usePhotoPicker(photoCount, onAdd);
  if (photoCount === 0 && !canAdd) {
    return null;
  }

  function getBadge({ status }: VisiblePhoto): BadgeProps | null {
    if (isDraft) {
      return { tone: 'danger', label: t('photos.remove') };
    }
    if (status === 'sent') {
      return null;
    }
    return {
      tone: status === 'failed' ? 'danger' : 'warning',
      label: t(`photos.statuses.${status}`),
    };
  }

  const countText = t('photos.count', { photoCount, maxPhotoCount: MAX_ATTACHMENT_COUNT });
  return (
    <Section title={t('photos.title')} detail={canAdd && photoCount > 0 ? countText : undefined}>
      {photoCount > 0 && (
        <View style={styles.grid}>
          {photos.map((photo, index) => (
            <View key={photo.id} style={[styles.cell, { width: cellWidth }]}>
              <PhotoThumbnail
                uri={photo.uri}
                label={t('photos.position', { position: index + 1, photoCount })}
                badge={getBadge(photo)}
                onPress={() => onPress(index)}
              />
            </View>
          ))}
        </View>
      )}
      {errorCodes.map(errorCode => (
        <PhotoRefusal key={errorCode} errorCode={errorCode} />
      ))}
      {canAdd && photoCount < MAX_ATTACHMENT_COUNT && (
        <RowGroup>
          {SOURCES.map(({ source, icon }) => (
            <Row
              key={source}
              icon={icon}
              title={t(`photos.${source}`)}
              titleColor="primary"
              trailing={
                activeSource === source && (
                  <ActivityIndicator accessible accessibilityLabel={t('common:loading')} />
                )
              }
              onPress={activeSource === null ? () => pickPhotos(source) : undefined}
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
});
