import { EventEmitter } from 'node:events';
import { createUnauthenticatedError } from '../../../domain/core/errors';
import { createId } from '../../../domain/core/ids';
import { MemoryStore } from '../../../domain/core/memoryStore';
import type { Actor } from '../../../domain/core/mutation';
import { SerialQueue } from '../../../domain/core/SerialQueue';
import { createTables, type Tables } from '../../../domain/core/tables';
import { findActor } from '../../../domain/crew/persons';
import type { Caller, NewSession } from '../../../server/storage';
import { createNoHouseholdError } from '../../../server/storageErrors';

export interface MemoryAccount {
  id: string;
  email: string | null;
  householdId: string | null;
  personId: string;
}

export interface MemorySession extends NewSession {
  account: MemoryAccount;
}

export interface MemoryHousehold {
  tables: Tables;
  version: number;
  nextJobAt: Date;
}

export function buildAccount(email: string | null): MemoryAccount {
  return { id: createId(), email, householdId: null, personId: createId() };
}

/** What PostgreSQL holds for the real server. */
export class MemoryState {
  readonly accountsByEmail = new Map<string, MemoryAccount>();
  readonly sessionsByTokenHash = new Map<string, MemorySession>();
  readonly households = new Map<string, MemoryHousehold>();
  readonly changeEmitter = new EventEmitter().setMaxListeners(0);
  private readonly writeQueue = new SerialQueue();

  getAccount({ tokenHash }: Caller): MemoryAccount {
    const session = this.sessionsByTokenHash.get(tokenHash);
    if (session === undefined) {
      throw createUnauthenticatedError();
    }
    return session.account;
  }

  getHousehold(householdId: string): MemoryHousehold {
    return (
      this.households.get(householdId) ?? {
        tables: createTables(),
        version: 0,
        nextJobAt: new Date(0),
      }
    );
  }

  getActor(caller: Caller): Actor {
    const { householdId, personId } = this.getAccount(caller);
    const actor =
      householdId && findActor(this.getHousehold(householdId).tables, personId, caller.now);
    if (!actor) {
      throw createNoHouseholdError();
    }
    return actor;
  }

  /** Commits the writes of `operation` unless it throws. */
  writeHousehold(
    householdId: string,
    operation: (store: MemoryStore) => Promise<void>,
  ): Promise<void> {
    return this.writeQueue.enqueue(async () => {
      const { tables, version } = this.getHousehold(householdId);
      const store = new MemoryStore(tables);
      await operation(store);
      if (store.getTables() !== tables) {
        this.households.set(householdId, {
          tables: store.getTables(),
          version: version + 1,
          nextJobAt: new Date(0),
        });
        this.changeEmitter.emit(householdId);
      }
    });
  }
}
