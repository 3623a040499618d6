import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, ScrollView, View } from 'react-native';
import { create } from 'zustand';
import { createThemedStyles, floatingShadow, radius, spacing } from '../../theme';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type ConfirmationDialogProps = Confirmation & { onAnswer: (isConfirmed: boolean) => void };

const useOpenDialog = create<{ dialog: ConfirmationDialogProps | null }>(() => ({ dialog: null }));

/** Opens the dialog and resolves with the answer. Back counts as Cancel. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  Keyboard.dismiss();
  useOpenDialog.getState().dialog?.onAnswer(false);
  return new Promise(resolve => {
    const onAnswer = (isConfirmed: boolean): void => {
      useOpenDialog.setState({ dialog: null });
      resolve(isConfirmed);
    };
    useOpenDialog.setState({ dialog: { ...confirmation, onAnswer } });
  });
}

function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}: ConfirmationDialogProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => onAnswer(false)}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.centre} bounces={false}>
        <View style={styles.dialog}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color="secondaryText" style={styles.message}>
            {message}
          </Text>
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
          />
          <Button
            variant="secondary"
            label={cancelLabel ?? t('actions.cancel')}
            onPress={() => onAnswer(false)}
          />
        </View>
      </ScrollView>
    </Modal>
  );
}

export function ConfirmationHost(): ReactElement | null {
  const dialog = useOpenDialog(state => state.dialog);
  return dialog && <ConfirmationDialog {...dialog} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.l,
    paddingVertical: 64,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    padding: spacing.xl,
    gap: spacing.s,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: floatingShadow,
  },
  message: { marginBottom: spacing.m },
}));
