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

interface MemorySession extends NewSession {
  id: string;
  account: MemoryAccount;
}

interface MemoryHousehold {
  tables: Tables;
  version: number;
  nextJobAt: Date;
}

export function buildAccount(email: string | null): MemoryAccount {
  return { id: createId(), email, householdId: null, personId: createId() };
}

/** What PostgreSQL holds for the real server. */
export class MemoryState {
  readonly accountsByPersonId = new Map<string, MemoryAccount>();
  readonly sessionsByTokenHash = new Map<string, MemorySession>();
  readonly households = new Map<string, MemoryHousehold>();
  readonly changeEmitter = new EventEmitter().setMaxListeners(0);
  private readonly writeQueue = new SerialQueue();

  addSession(account: MemoryAccount, session: NewSession): void {
    this.accountsByPersonId.set(account.personId, account);
    this.sessionsByTokenHash.set(session.tokenHash, { ...session, id: createId(), account });
  }

  listSessions(account: MemoryAccount): MemorySession[] {
    return [...this.sessionsByTokenHash.values()].filter(session => session.account === account);
  }

  findAccount(email: string): MemoryAccount | undefined {
    return [...this.accountsByPersonId.values()].find(account => account.email === email);
  }

  /** The account must be alone in its household, if it has one. */
  deleteAccount(account: MemoryAccount): void {
    this.accountsByPersonId.delete(account.personId);
    this.listSessions(account).forEach(session =>
      this.sessionsByTokenHash.delete(session.tokenHash),
    );
    if (account.householdId !== null) {
      this.households.delete(account.householdId);
      this.changeEmitter.emit(account.householdId);
    }
  }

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

  /** Commits the writes to every store that `operation` opens, unless it throws. */
  writeHouseholds(
    operation: (openStore: (householdId: string) => MemoryStore) => Promise<void>,
  ): Promise<void> {
    return this.writeQueue.enqueue(async () => {
      const stores = new Map<string, MemoryStore>();
      await operation(householdId => {
        const store =
          stores.get(householdId) ?? new MemoryStore(this.getHousehold(householdId).tables);
        stores.set(householdId, store);
        return store;
      });
      stores.forEach((store, householdId) => this.commitTables(householdId, store.getTables()));
    });
  }

  writeHousehold(
    householdId: string,
    operation: (store: MemoryStore) => Promise<void>,
  ): Promise<void> {
    return this.writeHouseholds(openStore => operation(openStore(householdId)));
  }

  private commitTables(householdId: string, tables: Tables): void {
    const household = this.getHousehold(householdId);
    if (tables !== household.tables) {
      this.households.set(householdId, {
        tables,
        version: household.version + 1,
        nextJobAt: new Date(0),
      });
      this.changeEmitter.emit(householdId);
    }
  }
}
