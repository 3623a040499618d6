import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Account } from '../../../../domain/accounts/account';
import { usePersonSession } from '../../../session/sessionContexts';

export const ACCOUNT_KEY = ['account'];

/** The account is not part of the replica, so this needs a connection. */
export function useAccount(): UseQueryResult<Account> {
  const { api } = usePersonSession();
  return useQuery({
    queryKey: ACCOUNT_KEY,
    queryFn: () => api.sendRequest<Account>({ method: 'GET', path: '/account' }),
  });
}
