import { faPhone } from '@fortawesome/free-solid-svg-icons/faPhone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getRowLabel, Icon, Text, Touchable } from '../../../components';
import { createThemedStyles, radius, spacing } from '../../../theme';
import type { EmergencyNumber } from '../emergencyNumbers';

interface EmergencyCallButtonProps extends EmergencyNumber {
  onDial: (phoneNumber: string) => void;
}

export function EmergencyCallButton({
  service,
  phoneNumber,
  onDial,
}: EmergencyCallButtonProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('safety');
  const title = t('call', { phoneNumber });
  const subtitle = t(`services.${service}`);
  return (
    <Touchable
      role="button"
      aria-label={getRowLabel({ title, subtitle })}
      onPress={() => onDial(phoneNumber)}
      style={styles.button}
    >
      <View style={styles.icon}>
        <Icon icon={faPhone} size={24} color="danger" />
      </View>
      <View style={styles.text}>
        <Text variant="display" color="onPrimary">
          {title}
        </Text>
        <Text color="onPrimary">{subtitle}</Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  button: {
    paddingHorizontal: spacing.l,
    paddingVertical: 20,
    borderRadius: radius.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.l,
    backgroundColor: tones.danger.foreground,
  },
  icon: {
    width: 56,
    height: 56,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.onPrimary,
  },
  text: { flex: 1 },
}));
