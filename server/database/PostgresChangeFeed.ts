import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { Client, Notification } from 'pg';
import type { Logger } from 'pino';
import { describeErrorForLog } from '../logging';
import type { ChangeFeed } from '../storage';
import type { Database } from './Database';

const CHANNEL = 'household_changes';
const RECONNECT_DELAY_MS = 500;
const NOTIFY_BATCH_DELAY_MS = 5;

/**
 * Wakes long polls in this process directly, and in other processes through NOTIFY. NOTIFY follows
 * the commit because inside a transaction it serialises the commits of all households.
 */
export class PostgresChangeFeed implements ChangeFeed {
  private readonly database: Database;
  private readonly logger: Logger;
  private readonly processId = randomUUID();
  private readonly emitter = new EventEmitter().setMaxListeners(0);
  private readonly unsentHouseholdIds = new Set<string>();
  private client: Client | null = null;
  private notifyTimer: NodeJS.Timeout | undefined;
  private reconnectTimer: NodeJS.Timeout | undefined;
  private isClosed = false;

  constructor(database: Database, logger: Logger) {
    this.database = database;
    this.logger = logger;
  }

  async connect(): Promise<void> {
    const client = this.database.createDedicatedClient();
    this.client = client;
    client.on('error', error => this.logError(error));
    client.on('end', () => this.scheduleReconnect());
    client.on('notification', notification => this.handleNotification(notification));
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    // Notifications sent while no connection was listening are lost.
    for (const householdId of this.emitter.eventNames()) {
      this.emitter.emit(householdId);
    }
  }

  subscribe(householdId: string, listener: () => void): () => void {
    this.emitter.on(householdId, listener);
    return () => this.emitter.off(householdId, listener);
  }

  publish(householdId: string): void {
    this.emitter.emit(householdId);
    this.unsentHouseholdIds.add(householdId);
    this.notifyTimer ??= setTimeout(() => void this.sendNotifications(), NOTIFY_BATCH_DELAY_MS);
  }

  async close(): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.reconnectTimer);
    await this.sendNotifications();
    await this.client?.end();
  }

  private async sendNotifications(): Promise<void> {
    clearTimeout(this.notifyTimer);
    this.notifyTimer = undefined;
    const payloads = [...this.unsentHouseholdIds].map(
      householdId => `${this.processId} ${householdId}`,
    );
    this.unsentHouseholdIds.clear();
    await this.database
      .query('select pg_notify($1, payload) from unnest($2::text[]) as payload', [
        CHANNEL,
        payloads,
      ])
      .catch((error: unknown) => this.logError(error));
  }

  private handleNotification({ payload = '' }: Notification): void {
    const [processId, householdId] = payload.split(' ');
    if (processId !== this.processId && householdId !== undefined) {
      this.emitter.emit(householdId);
    }
  }

  private scheduleReconnect(): void {
    clearTimeout(this.reconnectTimer);
    if (this.isClosed) {
      return;
    }
    this.reconnectTimer = setTimeout(() => {
      this.connect().catch((error: unknown) => {
        this.logError(error);
        this.scheduleReconnect();
      });
    }, RECONNECT_DELAY_MS);
  }

  private logError(error: unknown): void {
    this.logger.warn({ error: describeErrorForLog(error) }, 'change feed failed');
  }
}
