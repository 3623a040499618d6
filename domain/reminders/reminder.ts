export const REMINDER_KINDS = ['task', 'event', 'renewal', 'medication'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

export interface ReminderSource {
  kind: ReminderKind;
  /** A task's `seriesId`, an event's id or a record's id. */
  sourceId: string;
  /** The date of the occurrence, the renewal or the dose. */
  sourceDate: string;
}

export interface Reminder extends ReminderSource {
  /** The same on every phone and on the server, where it becomes the notification's id. */
  id: string;
  householdId: string;
  recipientId: string;
  /** Whom it concerns: the recipient, persons in their care, or both. */
  subjectIds: string[];
  important: boolean;
  dueAt: string;
  /** Later than `dueAt` if quiet hours hold the reminder. */
  deliverAt: string;
}

/** A source's reminder before quiet hours apply. */
export interface ReminderCandidate extends ReminderSource {
  /** Candidates of one kind with equal keys are one reminder. A new key is delivered again. */
  key: string;
  subjectId: string;
  important: boolean;
  dueAt: string;
}

/** Selects one recipient's candidates. The dates are inclusive, in `timezone`. */
export interface CandidateScope {
  /** The recipient and the persons in their care. */
  subjectIds: readonly string[];
  timezone: string;
  fromDate: string;
  toDate: string;
}
