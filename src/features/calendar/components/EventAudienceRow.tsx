import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EventAudience } from '../../../../domain/calendar/rows';
import { isAppUser } from '../../../../domain/crew/persons';
import type { Person } from '../../../../domain/crew/rows';
import { VisibilityRow } from '../../../components';
import { formatList } from '../../../i18n/format';

interface EventAudienceRowProps {
  audience: EventAudience;
  ownerId: string;
  crew: Person[];
  /** Absent for anyone but the event's owner. */
  onChange?: (audience: EventAudience) => void;
}

export function EventAudienceRow({
  audience,
  ownerId,
  crew,
  onChange,
}: EventAudienceRowProps): ReactElement {
  const { t } = useTranslation('calendar');
  const readerNames = crew
    .filter(({ id }) => id === ownerId || audience.viewerIds.includes(id))
    .map(person => person.displayName);
  return (
    <VisibilityRow
      value={audience}
      summary={
        audience.visibility === 'chosen'
          ? formatList(readerNames)
          : t(`audience.${audience.visibility}`)
      }
      candidates={crew.filter(person => isAppUser(person) && person.id !== ownerId)}
      describeOption={visibility => ({
        label: t(`audience.${visibility}`),
        description: t(`audience.${visibility}Description`),
      })}
      onChange={onChange}
    />
  );
}
