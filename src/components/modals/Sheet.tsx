import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import {
  useEffect,
  useEffectEvent,
  useId,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLastDefinedValue } from '../../hooks/useLastDefinedValue';
import { createThemedStyles, durationMs, radius, spacing } from '../../theme';
import type { IconDefinition } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { IsInSheetContext, useOpenSheetRegistration } from './sheetState';

const OPEN_ANIMATION = { duration: durationMs.sheetIn };
const CLOSE_ANIMATION = { duration: durationMs.sheetOut };

interface SheetProps {
  isOpen: boolean;
  title: string;
  subtitle?: string;
  icon?: IconDefinition;
  /** Dragging the content does not move the sheet, so that a picker wheel can turn. */
  hasOwnGestures?: boolean;
  onClose: () => void;
  /** Rendered outside the screen, so it has no navigation or screen context. */
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('actions.cancel')}
      accessibilityHint=""
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function Handle(): ReactElement {
  return <View style={useStyles().handle} />;
}

function PresentedSheet({
  isOpen,
  title,
  subtitle,
  icon,
  hasOwnGestures = false,
  onClose,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  useOpenSheetRegistration(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    if (!isOpen) {
      sheetRef.current?.forceClose(CLOSE_ANIMATION);
    }
  }, [isOpen]);

  // The latest listener runs first, so subscribing once makes Back close the top sheet.
  const closeSheet = useEffectEvent(onClose);
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <BottomSheet
      ref={sheetRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      enablePanDownToClose
      enableContentPanningGesture={!hasOwnGestures}
      topInset={insets.top + spacing.xl}
      keyboardBlurBehavior="restore"
      animationConfigs={OPEN_ANIMATION}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onClose={isOpen ? onClose : undefined}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.l }]}
        >
          <View style={styles.header}>
            {icon && <IconTile icon={icon} />}
            <View style={styles.titles}>
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {subtitle !== undefined && <Text variant="supporting">{subtitle}</Text>}
            </View>
            <IconButton icon={faXmark} label={t('actions.close')} onPress={onClose} />
          </View>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

/** A bottom sheet. Its content mounts afresh on each opening, and stays unchanged while it closes. */
export function Sheet(props: SheetProps): ReactElement | null {
  const { isOpen } = props;
  const sheetId = useId();
  const [presentation, setPresentation] = useState({ index: 0, isOpen, isMounted: isOpen });
  const lastOpenProps = useLastDefinedValue(isOpen ? props : undefined);
  if (presentation.isOpen !== isOpen) {
    setPresentation({ index: presentation.index + (isOpen ? 1 : 0), isOpen, isMounted: true });
  }

  useEffect(() => {
    if (isOpen || !presentation.isMounted) {
      return;
    }
    const timer = setTimeout(
      () => setPresentation(current => ({ ...current, isMounted: false })),
      durationMs.sheetOut,
    );
    return () => clearTimeout(timer);
  }, [isOpen, presentation.isMounted]);

  if (!presentation.isMounted || lastOpenProps === undefined) {
    return null;
  }
  return (
    <Portal>
      <PresentedSheet key={`${sheetId}/${presentation.index}`} {...lastOpenProps} isOpen={isOpen} />
    </Portal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  background: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    margin: spacing.s,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
    opacity: 0.4,
  },
  content: { paddingHorizontal: spacing.l, gap: spacing.m },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.m },
  titles: { flex: 1 },
}));
