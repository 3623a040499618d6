import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faCopy } from '@fortawesome/free-solid-svg-icons/faCopy';
import { faShareNodes } from '@fortawesome/free-solid-svg-icons/faShareNodes';
import { faUserPlus } from '@fortawesome/free-solid-svg-icons/faUserPlus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Sheet, showErrorToast, Text } from '../../../components';
import { useServices } from '../../../services/ServicesContext';

export function formatInviteCode(code: string): string {
  return `${code.slice(0, 3)} ${code.slice(3)}`;
}

interface InviteSheetProps {
  /** `null` closes the sheet. */
  code: string | null;
  householdName: string;
  onClose: () => void;
}

function InviteContent({
  code,
  householdName,
}: {
  code: string;
  householdName: string;
}): ReactElement {
  const { t } = useTranslation(['crew', 'common']);
  const { clipboard, sharing } = useServices();
  const [isCopied, setIsCopied] = useState(false);

  function copyCode(): void {
    clipboard.copyText(code);
    setIsCopied(true);
  }

  function shareCode(): void {
    sharing
      .shareContent({
        title: t('invite.title'),
        message: t('invite.shareMessage', { householdName, code }),
      })
      .catch(showErrorToast);
  }

  return (
    <>
      <Card>
        <Text
          variant="figure"
          color="primary"
          align="center"
          selectable
          style={{ letterSpacing: 4 }}
        >
          {formatInviteCode(code)}
        </Text>
      </Card>
      <Text color="secondaryText">{t('invite.instructions')}</Text>
      <Button icon={faShareNodes} label={t('common:actions.share')} onPress={shareCode} />
      <Button
        variant="secondary"
        icon={isCopied ? faCheck : faCopy}
        label={t(isCopied ? 'invite.copied' : 'common:actions.copy')}
        onPress={copyCode}
      />
    </>
  );
}

export function InviteSheet({ code, householdName, onClose }: InviteSheetProps): ReactElement {
  const { t } = useTranslation('crew');
  return (
    <Sheet isOpen={code !== null} icon={faUserPlus} title={t('invite.title')} onClose={onClose}>
      {code !== null && <InviteContent code={code} householdName={householdName} />}
    </Sheet>
  );
}
