import { notifyManager, QueryClient } from '@tanstack/react-query';
import type { Actor } from '../../domain/core/mutation';
import type { Tables } from '../../domain/core/tables';
import type { OutboxEntry } from './outboxEntry';

// By default a timer delays each update of the screens, which can cost a tap a frame.
notifyManager.setScheduler(callback => void Promise.resolve().then(callback));

export const VISIBLE_DATA_KEY = ['visibleData'];
export const SYNC_STATUS_KEY = ['syncStatus'];
export const SYNC_RESPONSE_KEY = ['syncResponse'];

export interface VisibleData {
  /** The replica with the outbox replayed on top. */
  tables: Tables;
  /** `null` until the first snapshot arrives. */
  actor: Actor | null;
  today: string;
  pendingEditCount: number;
  failedEntries: OutboxEntry[];
}

export interface SyncStatus {
  /** True from start-up or a return to the foreground until the sync that follows it ends. */
  isRefreshing: boolean;
  isOffline: boolean;
  /** Why the latest sync failed, if the cause was not the connection. */
  errorCode: string | null;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The sync loop decides when to retry, and tables already keep their identity while unchanged.
      queries: { gcTime: Infinity, networkMode: 'always', retry: false, structuralSharing: false },
      mutations: { gcTime: 0, networkMode: 'always' },
    },
  });
}
