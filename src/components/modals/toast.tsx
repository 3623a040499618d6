import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { describeError } from '../../i18n/errorMessages';
import { createThemedStyles, floatingShadow, minHeight, radius, spacing } from '../../theme';
import { Button, type Action } from '../ui/Button';
import { Icon, type IconDefinition } from '../ui/Icon';
import { Text } from '../ui/Text';

const SHORT_VISIBILITY_MS = 2_500;
const LONG_VISIBILITY_MS = 7_000;
// Keeps the tab bar, the floating button and Save reachable.
const BOTTOM_CLEARANCE = 148;

export function showToast(message: string, action?: Action, icon?: IconDefinition): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'success',
    text1: message,
    props: { action, icon },
    visibilityTime: action ? LONG_VISIBILITY_MS : SHORT_VISIBILITY_MS,
  });
}

/** The rejection handler for an edit outside a form: `mutate(...).catch(showErrorToast)`. */
export function showErrorToast(error: unknown): void {
  const message = describeError(error);
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({ type: 'error', text1: message, props: {}, visibilityTime: LONG_VISIBILITY_MS });
}

type ToastCardProps = ToastConfigParams<{ action?: Action; icon?: IconDefinition }>;

function ToastCard({
  type,
  text1,
  props: { action, icon = faCircleCheck },
  isVisible,
  hide,
}: ToastCardProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden={!isVisible} style={styles.card}>
      {type === 'error' ? (
        <Icon icon={faCircleExclamation} color="danger" />
      ) : (
        <Icon icon={icon} color="success" />
      )}
      <Text variant="label" style={styles.message}>
        {text1}
      </Text>
      {action && isVisible && (
        <Button
          variant="plain"
          label={action.label}
          onPress={() => {
            hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const renderToast = (params: ToastCardProps): ReactElement => <ToastCard {...params} />;
const TOAST_CONFIG: ToastConfig = { success: renderToast, error: renderToast };

export function ToastHost(): ReactElement {
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={useSafeAreaInsets().bottom + BOTTOM_CLEARANCE}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    width: '92%',
    minHeight: minHeight.button,
    paddingLeft: spacing.l,
    paddingRight: spacing.s,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    boxShadow: floatingShadow,
  },
  message: { flex: 1, paddingVertical: spacing.m },
}));
