import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PageTitle, Row, RowGroup, Screen, ScrollContent, Section } from '../../../components';
import { useTheme } from '../../../theme';
import { EmailPrompt } from '../../settings';
import { listMenuGroups, type MenuRouteName } from '../menu';

interface MoreViewProps {
  householdName: string;
  isOwner: boolean;
  hasEmail: boolean;
  onOpen: (routeName: MenuRouteName | 'AccountEmail') => void;
}

export function MoreView({
  householdName,
  isOwner,
  hasEmail,
  onOpen,
}: MoreViewProps): ReactElement {
  const { t } = useTranslation('more');
  const { mode } = useTheme();
  return (
    <Screen title={t('title')}>
      <ScrollContent>
        <PageTitle title={t('title')} subtitle={householdName} />
        {!hasEmail && <EmailPrompt onPress={() => onOpen('AccountEmail')} />}
        {listMenuGroups(mode, isOwner).map(group => (
          <Section key={group.name} title={t(`groups.${group.name}`)}>
            <RowGroup>
              {group.rows.map(({ routeName, icon, tone }) => (
                <Row
                  key={routeName}
                  icon={icon}
                  iconTone={tone}
                  title={t(`rows.${routeName}.title`)}
                  subtitle={t(`rows.${routeName}.description`)}
                  onPress={() => onOpen(routeName)}
                />
              ))}
            </RowGroup>
          </Section>
        ))}
      </ScrollContent>
    </Screen>
  );
}
