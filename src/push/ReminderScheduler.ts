import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import { SerialQueue } from '../../domain/core/SerialQueue';
import type { Tables } from '../../domain/core/tables';
import type { MutationInput } from '../../domain/mutations';
import {
  buildReminderNotification,
  type ReminderNotification,
} from '../../domain/notifications/notifications';
import { REMINDER_COLLECTIONS } from '../../domain/reminders/listReminders';
import { planReminders } from '../../domain/reminders/planReminders';
import type { PushPermission } from '../services/push';
import type { Services } from '../services/services';
import type { LocalDatabase } from '../sync/LocalDatabase';
import { PushSchedule } from './PushSchedule';
import { updatePushSchedule } from './updatePushSchedule';

// Lets the screen finish responding to an edit, and joins the edit with the sync that follows it.
const REFRESH_DELAY_MS = 600;

type SchedulerServices = Pick<Services, 'clock' | 'keyValueStorage' | 'push'>;

export interface ReminderState {
  /** `null` until the first refresh. */
  permission: PushPermission | null;
  canScheduleExactReminders: boolean;
  hasUpcomingReminders: boolean;
  hasSchedulingFailed: boolean;
  /** Calculated on the phone, so that the Inbox fills without a connection. */
  dueNotifications: ReminderNotification[];
}

/** Keeps one person's coming reminders scheduled through `Push`. */
export class ReminderScheduler {
  readonly store = createStore<ReminderState>(() => ({
    permission: null,
    canScheduleExactReminders: true,
    hasUpcomingReminders: false,
    hasSchedulingFailed: false,
    dueNotifications: [],
  }));
  private readonly services: SchedulerServices;
  private readonly database: LocalDatabase;
  private readonly schedule: PushSchedule;
  private readonly queue = new SerialQueue();
  private plannedTables: Tables | null = null;
  private nextDeliveryTime = Infinity;
  private refreshTimer: ReturnType<typeof setTimeout> | undefined;
  private isClosed = false;

  constructor(personId: string, services: SchedulerServices, database: LocalDatabase) {
    this.services = services;
    this.database = database;
    this.schedule = new PushSchedule(personId, services);
  }

  /** Refreshes shortly if a source has changed or a reminder has fallen due. It is cheap to call. */
  checkForChanges(): void {
    const { tables } = this.database.getVisibleData();
    const isStale =
      REMINDER_COLLECTIONS.some(name => tables[name] !== this.plannedTables?.[name]) ||
      this.services.clock.getNow().getTime() >= this.nextDeliveryTime;
    if (isStale && !this.isClosed) {
      this.refreshTimer ??= setTimeout(() => void this.refreshReminders(), REFRESH_DELAY_MS);
    }
  }

  /** Never rejects. A failure shows in the state, and the next refresh tries again. */
  refreshReminders(): Promise<void> {
    clearTimeout(this.refreshTimer);
    this.refreshTimer = undefined;
    return this.queue
      .enqueue(() => this.updateSchedule())
      .then(
        () => this.updateState({ hasSchedulingFailed: false }),
        () => this.updateState({ hasSchedulingFailed: true }),
      );
  }

  refreshReadState(): void {
    this.updateState({
      dueNotifications: this.applyReadState(this.store.getState().dueNotifications),
    });
  }

  async requestPermission(): Promise<void> {
    await this.services.push.requestPermission();
    await this.refreshReminders();
  }

  /** After it resolves, nothing is scheduled or stored. Reminders that are scheduled still fire. */
  close(): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.refreshTimer);
    return this.queue.enqueue(() => Promise.resolve());
  }

  private async updateSchedule(): Promise<void> {
    const { clock, push } = this.services;
    const [permission, canScheduleExactReminders] = await Promise.all([
      push.getPermission(),
      push.canScheduleExactReminders(),
    ]);
    const { tables, actor } = this.database.getVisibleData();
    this.plannedTables = tables;
    const person = actor && tables.persons.get(actor.personId);
    if (!actor || !person || this.isClosed) {
      return;
    }
    const now = clock.getNow();
    const plan = planReminders(tables, person.id, now);
    const [nextReminder] = plan.upcoming;
    this.nextDeliveryTime = nextReminder ? Date.parse(nextReminder.deliverAt) : Infinity;
    this.updateState({
      permission,
      canScheduleExactReminders,
      hasUpcomingReminders: nextReminder !== undefined,
      dueNotifications: this.applyReadState(plan.due.map(buildReminderNotification)),
    });
    await updatePushSchedule(this.schedule, plan, {
      tables,
      person,
      timezone: actor.timezone,
      now,
      isPermitted: permission === 'granted',
    });
  }

  /** Until the server's row arrives, only the outbox records that a reminder has been read. */
  private applyReadState(notifications: ReminderNotification[]): ReminderNotification[] {
    const readInstants = new Map<string, string>();
    for (const { mutationName, input, editedAt } of this.database.listPendingEntries()) {
      if (mutationName === 'markNotificationsRead') {
        (input as MutationInput<typeof mutationName>).ids.forEach(id =>
          readInstants.set(id, editedAt),
        );
      }
    }
    return notifications.map(row => ({ ...row, readAt: readInstants.get(row.id) ?? null }));
  }

  private updateState(changes: Partial<ReminderState>): void {
    this.store.setState(state => replaceEqualDeep(state, { ...state, ...changes }), true);
  }
}
