import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faCircleQuestion } from '@fortawesome/free-solid-svg-icons/faCircleQuestion';
import { faKitMedical } from '@fortawesome/free-solid-svg-icons/faKitMedical';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../../assets/illustrations/Logo';
import { spacing } from '../../theme';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { BarButton } from './BarButton';
import { ModeToggle } from './ModeToggle';
import { useScreenChrome } from './screenChrome';

export function HelpButton(): ReactElement {
  const { t } = useTranslation();
  return (
    <BarButton
      icon={faCircleQuestion}
      label={t('topBar.help')}
      onPress={useScreenChrome().onOpenHelp}
    />
  );
}

export const TopBar = memo(function TopBar(): ReactElement {
  const { t } = useTranslation();
  const { onSelectMode, onOpenSafety, onOpenInbox, unreadCount } = useScreenChrome();
  return (
    <View style={styles.topBar}>
      {onSelectMode ? (
        <ModeToggle onSelect={onSelectMode} />
      ) : (
        <View style={styles.brand}>
          <Logo size={44} />
          <Text variant="title">{t('appName')}</Text>
        </View>
      )}
      <View style={styles.buttons}>
        {onOpenSafety && (
          <BarButton
            icon={faKitMedical}
            color="danger"
            label={t('topBar.safety')}
            onPress={onOpenSafety}
          />
        )}
        {onOpenInbox && (
          <BarButton
            icon={faBell}
            label={t('topBar.inbox')}
            accessibilityLabel={
              unreadCount > 0 ? t('topBar.inboxUnread', { count: unreadCount }) : undefined
            }
            count={unreadCount}
            onPress={onOpenInbox}
          />
        )}
        <HelpButton />
      </View>
    </View>
  );
});

export function TitleBar({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const { onBack } = useScreenChrome();
  return (
    <View style={styles.titleBar}>
      {onBack && (
        <IconButton icon={faChevronLeft} color="text" label={t('actions.back')} onPress={onBack} />
      )}
      <Text
        role="heading"
        variant="heading"
        numberOfLines={2}
        style={[styles.title, !onBack && styles.firstTitle]}
      >
        {title}
      </Text>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  topBar: {
    paddingLeft: spacing.m,
    paddingRight: spacing.s,
    paddingVertical: 6,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: spacing.xs,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.s, paddingLeft: spacing.xs },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  titleBar: {
    minHeight: 54,
    paddingLeft: spacing.xs,
    paddingRight: spacing.s,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  title: { flex: 1 },
  firstTitle: { paddingLeft: spacing.m },
});
