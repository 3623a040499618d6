/** A refusal that the API reports as `{ error: { code, message } }` with the HTTP `status`. */
export class RequestError extends Error {
  readonly status: number;
  readonly code: string;

  constructor(status: number, code: string, message: string) {
    super(message);
    this.name = 'RequestError';
    this.status = status;
    this.code = code;
  }
}

export function createInvalidInputError(message: string): RequestError {
  return new RequestError(400, 'invalid_input', message);
}

export function createLimitReachedError(message: string): RequestError {
  return new RequestError(409, 'limit_reached', message);
}

export function createForbiddenError(message: string): RequestError {
  return new RequestError(403, 'forbidden', message);
}

/** Absent and unreadable rows produce the same error, so that it reveals no private row. */
export function createNotFoundError(collection: string, id: string): RequestError {
  return new RequestError(404, 'not_found', `${collection} has no readable row with id ${id}`);
}

export function createUnauthenticatedError(): RequestError {
  return new RequestError(401, 'unauthenticated', 'Authorization must hold a valid session token');
}
