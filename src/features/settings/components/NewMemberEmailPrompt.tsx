import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Navigation } from '../../../navigation/types';
import { usePreferences } from '../../../store/preferences';
import { useCurrentPerson } from '../../../sync/hooks';
import { EmailPrompt } from './EmailPrompt';

/** Shows until it is opened once, because some Members have no email. More goes on prompting. */
export function NewMemberEmailPrompt(): ReactElement | null {
  const navigation = useNavigation<Navigation>();
  const { hasEmail } = useCurrentPerson();
  const isDue = usePreferences(preferences => preferences.isEmailPromptDue);

  function openEmailScreen(): void {
    usePreferences.setState({ isEmailPromptDue: false });
    navigation.navigate('AccountEmail');
  }

  return isDue && !hasEmail ? <EmailPrompt onPress={openEmailScreen} /> : null;
}
