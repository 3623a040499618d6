import { isAxiosError } from 'axios';
import { z } from 'zod';
import { RequestError } from '../../domain/core/errors';

const NO_RESPONSE_STATUS = 0;
const TRANSIENT_STATUSES = [NO_RESPONSE_STATUS, 429, 502, 503, 504];

const errorBodySchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });

export function createNetworkError(message: string): RequestError {
  return new RequestError(NO_RESPONSE_STATUS, 'network', message);
}

/** A response without the API's error body comes from a proxy or a captive portal, so it is no refusal. */
export function toRequestError(error: unknown): RequestError {
  const response = isAxiosError<unknown>(error) ? error.response : undefined;
  if (response === undefined) {
    return createNetworkError('the request received no response');
  }
  const body = errorBodySchema.safeParse(response.data);
  if (body.success) {
    return new RequestError(response.status, body.data.error.code, body.data.error.message);
  }
  if (response.status === 413) {
    return new RequestError(413, 'too_large', 'a proxy refused the size of the request body');
  }
  return createNetworkError(`status ${response.status} came without an API error body`);
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof RequestError && error.status === status;
}

export function isTransientError(error: unknown): boolean {
  return TRANSIENT_STATUSES.some(status => hasStatus(error, status));
}

export function getErrorCode(error: unknown): string {
  return error instanceof RequestError ? error.code : 'unexpected';
}
