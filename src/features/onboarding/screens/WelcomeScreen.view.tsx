import { faEnvelope } from '@fortawesome/free-solid-svg-icons/faEnvelope';
import { faRightFromBracket } from '@fortawesome/free-solid-svg-icons/faRightFromBracket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { WelcomeScene } from '../../../assets/illustrations/WelcomeScene';
import { Banner, Button, Text, TopBar } from '../../../components';
import { useStyles } from './WelcomeScreen.styles';

interface WelcomeViewProps {
  wasRevoked: boolean;
  onSignIn: () => void;
  onJoin: () => void;
}

export function WelcomeView({ wasRevoked, onSignIn, onJoin }: WelcomeViewProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('onboarding');
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <TopBar />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {wasRevoked && (
          <Banner tone="warning" icon={faRightFromBracket} message={t('welcome.revoked')} />
        )}
        <WelcomeScene />
        <View style={styles.introduction}>
          <Text role="heading" variant="display">
            {t('welcome.title')}
          </Text>
          <Text color="secondaryText">{t('welcome.description')}</Text>
        </View>
        <Button icon={faEnvelope} label={t('welcome.signIn')} onPress={onSignIn} />
        <Button variant="secondary" label={t('join.title')} onPress={onJoin} />
      </ScrollView>
    </View>
  );
}
