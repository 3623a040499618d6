import { DatabaseError } from 'pg';
import {
  createForbiddenError,
  createInvalidInputError,
  RequestError,
} from '../../domain/core/errors';

// SQLSTATE classes: connection, transaction rollback, resources, operator intervention.
const TRANSIENT_ERROR_CLASSES = ['08', '40', '53', '57'];

function createUnavailableError(cause: unknown): RequestError {
  return Object.assign(new RequestError(503, 'unavailable', 'the database is unavailable'), {
    cause,
  });
}

/** Maps a failure of the pg client to the API's error. Any other result is a server fault. */
export function translateDatabaseError(error: unknown): Error {
  if (!(error instanceof DatabaseError)) {
    return createUnavailableError(error);
  }
  const { code = '', constraint = 'a constraint', table = 'the row' } = error;
  if (code.startsWith('HR')) {
    return new RequestError(Number(code.slice(2)), error.hint ?? 'invalid_input', error.message);
  }
  if (TRANSIENT_ERROR_CLASSES.includes(code.slice(0, 2))) {
    return createUnavailableError(error);
  }
  switch (code) {
    case '23503':
      return new RequestError(
        400,
        'unknown_reference',
        `a referenced row is absent (${constraint})`,
      );
    case '23505':
      return new RequestError(
        409,
        'already_exists',
        `${table} already has such a row (${constraint})`,
      );
    case '23514':
      return createInvalidInputError(`the input violates ${constraint}`);
    case '42501':
      return createForbiddenError(error.message);
    default:
      return error;
  }
}
