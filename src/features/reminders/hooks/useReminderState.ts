import { useStore } from 'zustand';
import type { ReminderState } from '../../../push/ReminderScheduler';
import { usePersonSession } from '../../../session/sessionContexts';

export function useReminderState<Selection>(
  select: (state: ReminderState) => Selection,
): Selection {
  return useStore(usePersonSession().reminders.store, select);
}
