import { createNotFoundError } from '../../../domain/core/errors';
import type { AccountStorage, SignInCode } from '../../../server/storage';
import { createEmailInUseError } from '../../../server/storageErrors';
import { buildAccount, type MemoryState } from './MemoryState';

export function createMemoryAccounts(state: MemoryState): AccountStorage {
  const codesByEmail = new Map<string, SignInCode & { codeHash: string }>();
  return {
    async saveSignInCode(email, codeHash, expiresAt) {
      codesByEmail.set(email, { codeHash, expiresAt: expiresAt.toISOString(), attemptCount: 0 });
    },

    async countSignInAttempt(email) {
      const code = codesByEmail.get(email);
      if (code === undefined) {
        return null;
      }
      code.attemptCount++;
      return { ...code };
    },

    async deleteSignInCode(email, codeHash) {
      return codesByEmail.get(email)?.codeHash === codeHash && codesByEmail.delete(email);
    },

    async createSession(email, session) {
      const account = state.findAccount(email) ?? buildAccount(email);
      state.addSession(account, session);
      return account.householdId === null ? null : account.personId;
    },

    async deleteSession(tokenHash) {
      state.sessionsByTokenHash.delete(tokenHash);
    },

    async getAccount(caller) {
      const account = state.getAccount(caller);
      const sessions = state
        .listSessions(account)
        .reverse()
        .map(({ id, deviceName, now, tokenHash }) => ({
          id,
          deviceName,
          createdAt: now.toISOString(),
          isCurrent: tokenHash === caller.tokenHash,
        }));
      return { email: account.email, personId: account.householdId && account.personId, sessions };
    },

    async setEmail(caller, email) {
      const { householdId, personId } = state.getActor(caller);
      const otherAccount = state.findAccount(email);
      if (otherAccount && otherAccount.personId !== personId) {
        if (otherAccount.householdId !== null) {
          throw createEmailInUseError();
        }
        state.deleteAccount(otherAccount);
      }
      state.getAccount(caller).email = email;
      await state.writeHousehold(householdId, store =>
        store.updateRow('persons', personId, { hasEmail: true }),
      );
    },

    async revokeSession(caller, sessionId) {
      const { householdId } = state.getActor(caller);
      const session = state
        .listSessions(state.getAccount(caller))
        .find(({ id }) => id === sessionId);
      if (session === undefined) {
        throw createNotFoundError('sessions', sessionId);
      }
      state.sessionsByTokenHash.delete(session.tokenHash);
      state.changeEmitter.emit(householdId);
    },
  };
}
