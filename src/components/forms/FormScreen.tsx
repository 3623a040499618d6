import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../theme';
import { ScreenFooter } from '../layout/ScreenFooter';
import { HelpButton, TitleBar } from '../layout/TopBar';
import { requestConfirmation, type Confirmation } from '../modals/confirmation';
import { ErrorBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { FormContent } from './FormContent';
import { useDiscardGuard } from './useDiscardGuard';
import type { FormSubmission } from './useFormSubmission';

interface DeleteAction {
  label: string;
  confirmation: Pick<Confirmation, 'title' | 'message'>;
  onDelete: () => Promise<void>;
}

interface FormScreenProps {
  title: string;
  submission: FormSubmission;
  submitLabel: string;
  deleteAction?: DeleteAction;
  /** For a form so short that leaving it needs no question. */
  isDiscardedSilently?: boolean;
  children: ReactNode;
}

/** An editor: Back, title and Help above the fields, and Save fixed above the keyboard. */
export function FormScreen({
  title,
  submission,
  submitLabel,
  deleteAction,
  isDiscardedSilently = false,
  children,
}: FormScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  useDiscardGuard(submission, !isDiscardedSilently);

  async function confirmDeletion({ label, confirmation, onDelete }: DeleteAction): Promise<void> {
    if (await requestConfirmation({ ...confirmation, confirmLabel: label, isDestructive: true })) {
      submission.runAction(onDelete);
    }
  }

  return (
    <View style={{ flex: 1, paddingTop: insets.top, backgroundColor: colors.card }}>
      <TitleBar title={title}>
        <HelpButton />
      </TitleBar>
      <FormContent submitCount={submission.submitCount} footerHeight={footerHeight - insets.bottom}>
        {children}
        {deleteAction && (
          <Button
            variant="dangerSecondary"
            icon={faTrash}
            label={deleteAction.label}
            onPress={() => void confirmDeletion(deleteAction)}
          />
        )}
      </FormContent>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <ScreenFooter onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
          <ErrorBanner message={submission.errorMessage} />
          <Button
            label={submitLabel}
            isBusy={submission.isSubmitting}
            onPress={submission.submitForm}
          />
        </ScreenFooter>
      </KeyboardStickyView>
    </View>
  );
}
