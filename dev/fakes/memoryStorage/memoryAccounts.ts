import type { AccountStorage, SignInCode } from '../../../server/storage';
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
      const account = state.accountsByEmail.get(email) ?? buildAccount(email);
      state.accountsByEmail.set(email, account);
      state.sessionsByTokenHash.set(session.tokenHash, { ...session, account });
      return account.householdId === null ? null : account.personId;
    },

    async deleteSession(tokenHash) {
      state.sessionsByTokenHash.delete(tokenHash);
    },
  };
}
