import { useEffect } from 'react';
import { isKnownTimezone } from '../../domain/dates/zonedTime';
import { showErrorToast } from '../components';
import { useServices } from '../services/ServicesContext';
import { useVisibleData } from '../sync/hooks';
import { usePersonSession } from './sessionContexts';

/**
 * Reports the phone's zone at start-up and on return to the foreground. It ignores changes to the
 * stored zone, or a person's two phones in different zones would overwrite each other endlessly.
 */
export function useTimezoneReport(): void {
  const { appLifecycle, clock } = useServices();
  const session = usePersonSession();
  const hasSnapshot = useVisibleData(data => data.actor !== null);

  useEffect(() => {
    function reportTimezone(): void {
      const { actor } = session.database.getVisibleData();
      const timezone = clock.getTimezone();
      if (actor !== null && actor.timezone !== timezone && isKnownTimezone(timezone)) {
        session.mutate('updatePerson', { id: actor.personId, timezone }).catch(showErrorToast);
      }
    }
    reportTimezone();
    return appLifecycle.onChange(reportTimezone);
  }, [appLifecycle, clock, session, hasSnapshot]);
}
