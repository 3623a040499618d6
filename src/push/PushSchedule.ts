import { getCatchUpStart } from '../../domain/reminders/listReminders';
import type { PushReminder } from '../services/push';
import type { Services } from '../services/services';
import { getKeyPrefix, readValues, writeValues } from '../sync/personStorage';

interface ScheduleEntry {
  at: string;
  /** The JSON of what `Push` holds, or null if it holds nothing for this reminder. */
  content: string | null;
}

/**
 * A stored record of what `Push` has been given. It limits calls to what changed, and remembers the
 * reminders that have fired, so that none fires twice.
 */
export class PushSchedule {
  private readonly services: Pick<Services, 'keyValueStorage' | 'push'>;
  private readonly storageKey: string;
  private entries = new Map<string, ScheduleEntry>();
  private storedJson: string | null = null;

  constructor(personId: string, services: Pick<Services, 'keyValueStorage' | 'push'>) {
    this.services = services;
    this.storageKey = `${getKeyPrefix(personId, 'cache')}pushSchedule`;
  }

  /** Resolves with false if no record exists. `Push` is then emptied, so that the two agree. */
  async loadEntries(): Promise<boolean> {
    if (this.storedJson !== null) {
      return true;
    }
    // An unreadable record is rebuilt like an absent one.
    const [json] = await readValues(this.services.keyValueStorage, [this.storageKey]).catch(
      () => [],
    );
    this.entries = new Map(json ? (JSON.parse(json) as [string, ScheduleEntry][]) : []);
    if (!json) {
      await this.services.push.cancelAllReminders();
      return false;
    }
    this.storedJson = json;
    return true;
  }

  async saveEntries(): Promise<void> {
    const json = JSON.stringify([...this.entries]);
    if (json !== this.storedJson) {
      await writeValues(this.services.keyValueStorage, { [this.storageKey]: json });
      this.storedJson = json;
    }
  }

  getStatus(reminderId: string, now: Date): 'unknown' | 'scheduled' | 'past' {
    const entry = this.entries.get(reminderId);
    if (entry === undefined) {
      return 'unknown';
    }
    return Date.parse(entry.at) > now.getTime() ? 'scheduled' : 'past';
  }

  /** Records a due reminder that must not fire. */
  suppressReminder(reminderId: string, now: Date): void {
    this.entries.set(reminderId, { at: now.toISOString(), content: null });
  }

  async scheduleReminder(reminder: PushReminder): Promise<void> {
    const content = JSON.stringify(reminder);
    if (this.entries.get(reminder.reminderId)?.content !== content) {
      await this.services.push.scheduleReminder(reminder);
      this.entries.set(reminder.reminderId, { at: reminder.at, content });
    }
  }

  async cancelRemindersExcept(keptIds: ReadonlySet<string>, now: Date): Promise<void> {
    const catchUpStart = getCatchUpStart(now);
    for (const [id, { at, content }] of this.entries) {
      if (keptIds.has(id)) {
        continue;
      }
      // A notification that has merely grown old stays until the user dismisses it.
      if (content !== null && at > catchUpStart) {
        await this.services.push.cancelReminder(id);
      }
      if (at > catchUpStart && this.getStatus(id, now) === 'past') {
        this.entries.set(id, { at, content: null });
      } else {
        this.entries.delete(id);
      }
    }
  }
}
