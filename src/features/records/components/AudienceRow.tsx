import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Audience } from '../../../../domain/records/rows';
import { VisibilityRow } from '../../../components';
import { describeAudience } from '../describeRecord';
import { listOtherAppUsers, listRecipients, type RecordViewer } from '../viewer';

interface AudienceRowProps {
  audience: Audience;
  viewer: RecordViewer;
  onChange: (audience: Audience) => void;
}

export function AudienceRow({ audience, viewer, onChange }: AudienceRowProps): ReactElement {
  const { t } = useTranslation('records');
  const viewerIds = listRecipients(viewer, audience).map(person => person.id);
  const restrictedVisibility = viewerIds.length > 0 ? 'chosen' : 'private';
  return (
    <VisibilityRow
      value={{
        visibility: audience.isSharedWithHousehold ? 'all' : restrictedVisibility,
        viewerIds,
      }}
      summary={describeAudience(audience, viewer)}
      candidates={listOtherAppUsers(viewer)}
      describeOption={visibility => {
        const key = visibility === 'all' ? 'household' : visibility;
        return { label: t(`audience.${key}`), description: t(`audience.${key}Description`) };
      }}
      onChange={choice =>
        onChange({
          sharedWith: choice.viewerIds,
          isSharedWithHousehold: choice.visibility === 'all',
        })
      }
    />
  );
}
