import type { IncomingMessage, RequestListener, ServerResponse } from 'node:http';
import { RequestError } from '../../domain/core/errors';
import { createSessionRequestLimit } from '../auth/sessionRequestLimit';
import type { ServerDependencies } from '../dependencies';
import { describeErrorForLog } from '../logging';
import { ApiRequest } from './ApiRequest';
import { createRouter, type Route } from './router';
import { sendResponse } from './sendResponse';

function toRequestError(error: unknown): RequestError {
  return error instanceof RequestError
    ? error
    : new RequestError(500, 'internal_error', 'the server failed to handle the request');
}

export function createRequestListener(
  routes: Route[],
  { storage, clock, logger }: ServerDependencies,
  shutdownSignal: AbortSignal,
): RequestListener {
  const findRoute = createRouter(routes);
  const countSessionRequest = createSessionRequestLimit({ storage, clock });

  async function handleRequest(message: IncomingMessage, response: ServerResponse): Promise<void> {
    const startTime = performance.now();
    const { method = '', url = '' } = message;
    const [path = '', queryString = ''] = url.split('?');
    const match = findRoute(method, path);
    // The route's pattern is logged, not the path, which holds ids.
    const route = match?.route.path;
    let status = 200;
    let body: object;
    try {
      if (match === null) {
        throw new RequestError(404, 'route_not_found', `no route matches ${method} ${path}`);
      }
      const request = new ApiRequest(message, match.pathParameters, queryString, clock.getNow());
      if (request.tokenHash !== null) {
        await countSessionRequest(request.tokenHash);
      }
      body = (await match.route.handle(request)) ?? {};
    } catch (error) {
      const requestError = toRequestError(error);
      status = requestError.status;
      body = { error: { code: requestError.code, message: requestError.message } };
      if (status >= 500) {
        logger.error(
          { method, route, status, error: describeErrorForLog(requestError.cause ?? error) },
          'request failed',
        );
      }
    }
    if (shutdownSignal.aborted) {
      response.setHeader('connection', 'close');
    }
    await sendResponse(response, status, body);
    logger.debug(
      { method, route, status, durationMs: Math.round(performance.now() - startTime) },
      'request',
    );
  }

  return (message, response) => {
    handleRequest(message, response).catch((error: unknown) => {
      logger.error({ error: describeErrorForLog(error) }, 'sending a response failed');
      response.destroy();
    });
  };
}
