import { faHouse } from '@fortawesome/free-solid-svg-icons/faHouse';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faUserGroup } from '@fortawesome/free-solid-svg-icons/faUserGroup';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { OptionList } from '../modals/OptionSheet';
import { Sheet } from '../modals/Sheet';
import type { AvatarPerson } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { PersonPicker } from './PersonPicker';

const VISIBILITIES = ['private', 'chosen', 'all'] as const;
type Visibility = (typeof VISIBILITIES)[number];

export const VISIBILITY_ICONS = { private: faLock, chosen: faUserGroup, all: faHouse };

interface VisibilityChoice {
  visibility: Visibility;
  viewerIds: string[];
}

interface VisibilityFormProps {
  value: VisibilityChoice;
  /** The persons who can be chosen. */
  candidates: readonly AvatarPerson[];
  describeOption: (visibility: Visibility) => { label: string; description: string };
  onChange: (value: VisibilityChoice) => void;
}

function VisibilityForm({
  value,
  candidates,
  describeOption,
  onChange,
}: VisibilityFormProps): ReactElement {
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnly();
  const [visibility, setVisibility] = useState(value.visibility);
  const [viewerIds, setViewerIds] = useState(value.viewerIds);
  const canChooseAnyone = !isReadOnly || value.visibility === 'all';
  const persons = candidates.filter(({ id }) => canChooseAnyone || value.viewerIds.includes(id));
  const isOffered = { private: true, chosen: persons.length > 0, all: canChooseAnyone };
  const options = VISIBILITIES.filter(option => isOffered[option]).map(option => ({
    ...describeOption(option),
    value: option,
    icon: VISIBILITY_ICONS[option],
  }));

  function saveChoice(): void {
    if (visibility === 'chosen' && viewerIds.length > 0) {
      onChange({ visibility, viewerIds });
    } else {
      onChange({ visibility: visibility === 'all' ? 'all' : 'private', viewerIds: [] });
    }
  }

  return (
    <>
      {isReadOnly && <Text variant="supporting">{t('visibility.readOnlyNotice')}</Text>}
      <OptionList options={options} value={visibility} onChange={setVisibility} />
      {visibility === 'chosen' && (
        <PersonPicker
          label={t('visibility.viewers')}
          persons={persons}
          selectedIds={viewerIds}
          onChange={setViewerIds}
        />
      )}
      <Button label={t('actions.save')} onPress={saveChoice} />
    </>
  );
}

export function VisibilitySheet({
  isOpen,
  onClose,
  ...formProps
}: VisibilityFormProps & { isOpen: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} title={t('visibility.title')} onClose={onClose}>
      <VisibilityForm {...formProps} />
    </Sheet>
  );
}

interface VisibilityRowProps extends Omit<VisibilityFormProps, 'onChange'> {
  summary: string;
  /** Absent when the person cannot change the visibility. */
  onChange?: VisibilityFormProps['onChange'];
}

/** "Who can see this". While the household is read-only, it can only remove readers. */
export function VisibilityRow({
  summary,
  onChange,
  ...formProps
}: VisibilityRowProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { visibility } = formProps.value;
  const isFixed = (useIsReadOnly() && visibility === 'private') || onChange === undefined;

  function saveChoice(choice: VisibilityChoice): void {
    setIsOpen(false);
    onChange?.(choice);
  }

  return (
    <>
      <Row
        icon={VISIBILITY_ICONS[visibility]}
        iconTone={visibility === 'private' ? 'private' : 'primary'}
        title={t('visibility.title')}
        subtitle={summary}
        onPress={isFixed ? undefined : () => setIsOpen(true)}
      />
      <VisibilitySheet
        {...formProps}
        isOpen={isOpen}
        onChange={saveChoice}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
