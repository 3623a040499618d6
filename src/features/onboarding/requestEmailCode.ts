import type { ApiClient } from '../../api/ApiClient';

export async function requestEmailCode(api: ApiClient, email: string): Promise<void> {
  await api.sendRequest({ method: 'POST', path: '/auth/code', body: { email } });
}
