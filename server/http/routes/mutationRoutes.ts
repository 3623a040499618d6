import { z } from 'zod';
import { instantSchema } from '../../../domain/core/fields';
import { applyMutation, createMutationContext, type Mutation } from '../../../domain/core/mutation';
import { parseInput } from '../../../domain/core/validation';
import { DAY_MS } from '../../../domain/dates/durations';
import { mutations } from '../../../domain/mutations';
import { EDITED_AT_HEADER, IDEMPOTENCY_KEY_HEADER } from '../../../domain/sync/protocol';
import { calculateHash } from '../../auth/secrets';
import type { ServerDependencies } from '../../dependencies';
import type { ApiRequest } from '../ApiRequest';
import type { Route } from '../router';

// Bounds the work that a phone with a wrong clock causes, such as generating past occurrences.
const MAX_EDIT_AGE_MS = 366 * DAY_MS;

const headersSchema = z.object({
  [IDEMPOTENCY_KEY_HEADER]: z.string().min(1).max(200).optional(),
  [EDITED_AT_HEADER]: instantSchema.optional(),
});

function clampEditTime(reportedInstant: string | undefined, now: Date): string {
  const reportedTime = reportedInstant === undefined ? now.getTime() : Date.parse(reportedInstant);
  const earliestTime = now.getTime() - MAX_EDIT_AGE_MS;
  return new Date(Math.min(Math.max(reportedTime, earliestTime), now.getTime())).toISOString();
}

export function createMutationRoutes({ storage }: ServerDependencies): Route[] {
  async function executeMutation(request: ApiRequest, mutation: Mutation): Promise<void> {
    const caller = request.getCaller();
    const headers = parseInput(headersSchema, request.message.headers);
    const input = await request.readInput(mutation.inputSchema);
    const editedAt = clampEditTime(headers[EDITED_AT_HEADER], request.now);
    const key = headers[IDEMPOTENCY_KEY_HEADER];
    const idempotency =
      key === undefined
        ? null
        : {
            key,
            requestHash: calculateHash(JSON.stringify([mutation.method, mutation.path, input])),
          };
    await storage.rows.runWrite(caller, idempotency, (store, actor) =>
      applyMutation(mutation, store, createMutationContext(actor, editedAt), input),
    );
  }

  return Object.values<Mutation>(mutations).map(mutation => ({
    method: mutation.method,
    path: mutation.path,
    handle: request => executeMutation(request, mutation),
  }));
}
