import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faCloudArrowDown } from '@fortawesome/free-solid-svg-icons/faCloudArrowDown';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState, HelpButton, IconButton, Text, TitleBar } from '../../../components';
import { spacing, SURFACE_COLORS, ThemeContext, THEMES, useTheme } from '../../../theme';
import { ZoomableImage } from '../components/ZoomableImage';

interface PhotoViewerViewProps {
  title: string;
  /** `null` until the photo has been downloaded. */
  uri: string | null;
  photoIndex: number;
  photoCount: number;
  onSelectIndex: (photoIndex: number) => void;
  onDelete?: () => void;
}

/** Dark in both themes, so that nothing outshines the photo. */
export function PhotoViewerView({
  title,
  uri,
  photoIndex,
  photoCount,
  onSelectIndex,
  onDelete,
}: PhotoViewerViewProps): ReactElement {
  const { t } = useTranslation('records');
  const { top, bottom } = useSafeAreaInsets();
  const positionText = t('photos.position', { position: photoIndex + 1, photoCount });
  const lastIndex = photoCount - 1;
  const moveSelection = (step: number): void =>
    onSelectIndex(Math.max(0, Math.min(photoIndex + step, lastIndex)));
  return (
    <ThemeContext value={THEMES.dark[useTheme().mode]}>
      <StatusBar barStyle="light-content" />
      <View style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}>
        <TitleBar title={title}>
          {onDelete && <IconButton icon={faTrash} label={t('photos.delete')} onPress={onDelete} />}
          <HelpButton />
        </TitleBar>
        {uri === null ? (
          <View style={styles.placeholder}>
            <EmptyState
              icon={faCloudArrowDown}
              tone="neutral"
              message={t('photos.notDownloaded')}
            />
          </View>
        ) : (
          <ZoomableImage key={uri} uri={uri} label={positionText} onSwipe={moveSelection} />
        )}
        <View style={styles.pager}>
          <IconButton
            icon={faChevronLeft}
            color="text"
            label={t('photos.previous')}
            isDisabled={photoIndex === 0}
            onPress={() => moveSelection(-1)}
          />
          <Text accessibilityLiveRegion="polite" variant="label" align="center">
            {positionText}
          </Text>
          <IconButton
            icon={faChevronRight}
            color="text"
            label={t('photos.next')}
            isDisabled={photoIndex === lastIndex}
            onPress={() => moveSelection(1)}
          />
        </View>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: SURFACE_COLORS.dark.page },
  placeholder: { flex: 1, justifyContent: 'center', padding: spacing.l },
  pager: {
    padding: spacing.m,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
