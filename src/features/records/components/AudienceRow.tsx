import { faHouse } from '@fortawesome/free-solid-svg-icons/faHouse';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faUserGroup } from '@fortawesome/free-solid-svg-icons/faUserGroup';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isAudienceSubset } from '../../../../domain/records/audience';
import type { Audience } from '../../../../domain/records/rows';
import { Button, OptionList, PersonPicker, Row, Sheet, Text } from '../../../components';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import { describeAudience } from '../describeRecord';
import { listOtherAppUsers, listRecipients, type Viewer } from '../viewer';

const SCOPES = ['private', 'chosen', 'household'] as const;
type Scope = (typeof SCOPES)[number];

const SCOPE_ICONS = { private: faLock, chosen: faUserGroup, household: faHouse };

interface AudienceProps {
  audience: Audience;
  viewer: Viewer;
  onChange: (audience: Audience) => void;
}

function getScope(audience: Audience, viewer: Viewer): Scope {
  if (audience.isSharedWithHousehold) {
    return 'household';
  }
  return listRecipients(viewer, audience).length > 0 ? 'chosen' : 'private';
}

function buildAudience(scope: Scope, chosenIds: string[]): Audience {
  return {
    sharedWith: scope === 'chosen' ? chosenIds : [],
    isSharedWithHousehold: scope === 'household',
  };
}

function AudienceForm({ audience, viewer, onChange }: AudienceProps): ReactElement {
  const { t } = useTranslation(['records', 'common']);
  const isReadOnly = useIsReadOnly();
  const [scope, setScope] = useState(getScope(audience, viewer));
  const [chosenIds, setChosenIds] = useState(
    listRecipients(viewer, audience).map(person => person.id),
  );
  const isAllowed = (nextAudience: Audience): boolean =>
    !isReadOnly || isAudienceSubset(nextAudience, audience);
  const candidates = listOtherAppUsers(viewer).filter(person =>
    isAllowed(buildAudience('chosen', [person.id])),
  );
  const options = SCOPES.filter(value =>
    value === 'chosen' ? candidates.length > 0 : isAllowed(buildAudience(value, [])),
  ).map(value => ({
    value,
    icon: SCOPE_ICONS[value],
    label: t(`audience.${value}`),
    description: t(`audience.${value}Description`),
  }));
  return (
    <>
      {isReadOnly && <Text variant="supporting">{t('audience.readOnlyNotice')}</Text>}
      <OptionList options={options} value={scope} onChange={setScope} />
      {scope === 'chosen' && (
        <PersonPicker
          label={t('audience.people')}
          persons={candidates}
          selectedIds={chosenIds}
          onChange={setChosenIds}
        />
      )}
      <Button
        label={t('common:actions.save')}
        onPress={() => onChange(buildAudience(scope, chosenIds))}
      />
    </>
  );
}

export function AudienceSheet({
  isOpen,
  onClose,
  ...formProps
}: AudienceProps & { isOpen: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation('records');
  return (
    <Sheet isOpen={isOpen} title={t('audience.title')} onClose={onClose}>
      <AudienceForm {...formProps} />
    </Sheet>
  );
}

/** "Who can see this". While the household is read-only, it can only remove readers. */
export function AudienceRow({ audience, viewer, onChange }: AudienceProps): ReactElement {
  const { t } = useTranslation('records');
  const [isOpen, setIsOpen] = useState(false);
  const scope = getScope(audience, viewer);
  const isFixed = useIsReadOnly() && scope === 'private';

  function saveAudience(nextAudience: Audience): void {
    setIsOpen(false);
    onChange(nextAudience);
  }

  return (
    <>
      <Row
        icon={SCOPE_ICONS[scope]}
        iconTone={scope === 'private' ? 'private' : 'primary'}
        title={t('audience.title')}
        subtitle={describeAudience(audience, viewer)}
        onPress={isFixed ? undefined : () => setIsOpen(true)}
      />
      <AudienceSheet
        isOpen={isOpen}
        audience={audience}
        viewer={viewer}
        onChange={saveAudience}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
