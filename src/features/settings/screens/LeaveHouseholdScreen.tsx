import type { ReactElement } from 'react';
import { usePersonSession } from '../../../session/sessionContexts';
import { useHousehold } from '../../../sync/hooks';
import { useExport } from '../hooks/useExport';
import { LeaveHouseholdView } from './LeaveHouseholdScreen.view';

export function LeaveHouseholdScreen(): ReactElement {
  const session = usePersonSession();
  return (
    <LeaveHouseholdView
      householdName={useHousehold().name}
      onExport={useExport()}
      onProceed={() =>
        session.sendAfterEdits({ method: 'POST', path: `/persons/${session.personId}/remove` })
      }
    />
  );
}
