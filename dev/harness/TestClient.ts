import type { CollectionName, Row } from '../../domain/collections';
import { RequestError } from '../../domain/core/errors';
import { mutations, type MutationInput, type MutationName } from '../../domain/mutations';
import { buildMutationRequest } from '../../domain/sync/mutationRequest';
import { EDITED_AT_HEADER, type SyncResponse } from '../../domain/sync/protocol';
import { getCollectionPath } from '../../server/http/routes/collectionRoutes';

/** Calls the API over HTTP. A refusal rejects with a `RequestError` that has its status and code. */
export class TestClient {
  readonly apiUrl: string;
  readonly token: string;
  readonly personId: string;

  constructor(apiUrl: string, token = '', personId = '') {
    this.apiUrl = apiUrl;
    this.token = token;
    this.personId = personId;
  }

  async sendRequest<Result = unknown>(
    method: string,
    path: string,
    body?: object,
    headers: Record<string, string> = {},
  ): Promise<Result> {
    const response = await this.fetchResponse(method, path, body && JSON.stringify(body), headers);
    return (await response.json()) as Result;
  }

  async fetchResponse(
    method: string,
    path: string,
    body?: RequestInit['body'],
    headers: Record<string, string> = {},
  ): Promise<Response> {
    const response = await fetch(this.apiUrl + path, {
      method,
      body,
      headers: this.token === '' ? headers : { ...headers, authorization: `Bearer ${this.token}` },
    });
    if (!response.ok) {
      const { error } = (await response.json()) as { error: { code: string; message: string } };
      throw new RequestError(response.status, error.code, error.message);
    }
    return response;
  }

  async mutate<Name extends MutationName>(
    name: Name,
    input: MutationInput<Name>,
    editedAt?: string,
  ): Promise<void> {
    const { method, path, body } = buildMutationRequest(mutations[name], input);
    await this.sendRequest(
      method,
      path,
      body,
      editedAt === undefined ? {} : { [EDITED_AT_HEADER]: editedAt },
    );
  }

  sync(cursor = '', waitSeconds = 0): Promise<SyncResponse> {
    return this.sendRequest('GET', `/sync?cursor=${cursor}&waitSeconds=${waitSeconds}`);
  }

  getRow<Name extends CollectionName>(collection: Name, id: string): Promise<Row<Name>> {
    return this.sendRequest('GET', `${getCollectionPath(collection)}/${id}`);
  }

  async listRows<Name extends CollectionName>(collection: Name): Promise<Row<Name>[]> {
    const rows: Row<Name>[] = [];
    let cursor: string | null = '';
    while (cursor !== null) {
      const page: { rows: Row<Name>[]; nextCursor: string | null } = await this.sendRequest(
        'GET',
        `${getCollectionPath(collection)}?cursor=${cursor}`,
      );
      rows.push(...page.rows);
      cursor = page.nextCursor;
    }
    return rows;
  }
}
