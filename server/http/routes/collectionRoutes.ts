import { z } from 'zod';
import { COLLECTION_NAMES, type CollectionName, type Row } from '../../../domain/collections';
import { idSchema, rowIdInputSchema } from '../../../domain/core/fields';
import { requireRow } from '../../../domain/core/store';
import { parseInput } from '../../../domain/core/validation';
import type { ServerDependencies } from '../../dependencies';
import type { ApiRequest } from '../ApiRequest';
import type { Route } from '../router';

const PAGE_SIZE = 1_000;

const pageQuerySchema = z.object({ cursor: idSchema.nullable().default(null) });

interface Page {
  rows: Row[];
  nextCursor: string | null;
}

export function getCollectionPath(collection: CollectionName): string {
  return `/${collection.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`)}`;
}

export function createCollectionRoutes({ storage }: ServerDependencies): Route[] {
  async function listPage(request: ApiRequest, collection: CollectionName): Promise<Page> {
    const caller = request.getCaller();
    const { cursor } = request.parseQuery(pageQuerySchema);
    const rows = await storage.rows.listPage(caller, collection, cursor, PAGE_SIZE);
    return { rows, nextCursor: rows[PAGE_SIZE - 1]?.id ?? null };
  }

  async function getRow(request: ApiRequest, collection: CollectionName): Promise<Row> {
    const caller = request.getCaller();
    const { id } = parseInput(rowIdInputSchema, request.pathParameters);
    return storage.rows.runRead(caller, store => requireRow(store, collection, id));
  }

  return COLLECTION_NAMES.flatMap((collection): Route[] => [
    {
      method: 'GET',
      path: getCollectionPath(collection),
      handle: request => listPage(request, collection),
    },
    {
      method: 'GET',
      path: `${getCollectionPath(collection)}/:id`,
      handle: request => getRow(request, collection),
    },
  ]);
}
