import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Logo } from '../../../assets/illustrations/Logo';
import { Badge, Card, CardList, Disclaimer, Row, Screen, Sheet, Text } from '../../../components';

interface Licence {
  /** The works that share this exact text. */
  names: string[];
  type: string;
  text: string;
}

export function AboutView({
  version,
  licences,
}: {
  version: string;
  licences: Licence[];
}): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const [openLicence, setOpenLicence] = useState<Licence | null>(null);
  const works = licences.flatMap(licence => licence.names.map(name => ({ name, licence })));
  return (
    <Screen title={t('about.title')}>
      <CardList
        header={
          <>
            <Card style={{ alignItems: 'center' }}>
              <Logo size={72} />
              <Text variant="title">{t('common:appName')}</Text>
              <Badge label={t('about.version', { version })} />
            </Card>
            <Disclaimer />
            <Text variant="supporting">{t('about.noBank')}</Text>
          </>
        }
        sections={[{ key: 'licences', title: t('about.licences'), items: works }]}
        getItemKey={work => work.name}
        renderItem={({ name, licence }) => (
          <Row title={name} subtitle={licence.type} onPress={() => setOpenLicence(licence)} />
        )}
      />
      <Sheet
        isOpen={openLicence !== null}
        title={openLicence?.type ?? ''}
        onClose={() => setOpenLicence(null)}
      >
        <Text>{openLicence?.text}</Text>
      </Sheet>
    </Screen>
  );
}
