import type { Store } from '../core/store';
import type { Absence, AbsencePeriod } from './rows';

export function getAbsenceState({ from, to }: AbsencePeriod, today: string): Absence['state'] {
  if (today < from) {
    return 'planned';
  }
  return today <= to ? 'active' : 'ended';
}

/** Cover applies only to dates within an absence, so its end changes no occurrence. */
export async function advanceAbsenceStates(store: Store, today: string): Promise<void> {
  for (const absence of await store.listRows('absences', {
    state: { in: ['planned', 'active'] },
  })) {
    const state = getAbsenceState(absence, today);
    if (state !== absence.state) {
      await store.updateRow('absences', absence.id, { state });
    }
  }
}
