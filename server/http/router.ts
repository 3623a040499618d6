import { groupBy } from '../../domain/core/lists';
import type { ApiRequest } from './ApiRequest';

/** A response that is not JSON. */
export class BinaryResponse {
  readonly contentType: string;
  readonly content: Buffer;

  constructor(contentType: string, content: Buffer) {
    this.contentType = contentType;
    this.content = content;
  }
}

/** A response that is too large to hold in memory. */
export class StreamedResponse {
  readonly contentType: string;
  readonly chunks: AsyncIterable<Uint8Array>;

  constructor(contentType: string, chunks: AsyncIterable<Uint8Array>) {
    this.contentType = contentType;
    this.chunks = chunks;
  }
}

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** A segment such as `:id` matches any value. The first segment is always literal. */
  path: string;
  /** The result is the body of a 200 response. No result sends `{}`. */
  handle(request: ApiRequest): Promise<object | void>;
}

interface RouteMatch {
  route: Route;
  pathParameters: Record<string, string>;
}

function matchPath(pattern: string, segments: string[]): Record<string, string> | null {
  const patternSegments = pattern.split('/');
  if (patternSegments.length !== segments.length) {
    return null;
  }
  const pathParameters: Record<string, string> = {};
  for (const [index, segment] of segments.entries()) {
    const patternSegment = patternSegments[index];
    if (patternSegment?.startsWith(':')) {
      pathParameters[patternSegment.slice(1)] = segment;
    } else if (patternSegment !== segment) {
      return null;
    }
  }
  return pathParameters;
}

export function createRouter(routes: Route[]): (method: string, path: string) => RouteMatch | null {
  const routesByPrefix = groupBy(routes, route => `${route.method} ${route.path.split('/')[1]}`);
  return (method, path) => {
    const segments = path.split('/');
    for (const route of routesByPrefix.get(`${method} ${segments[1]}`) ?? []) {
      const pathParameters = matchPath(route.path, segments);
      if (pathParameters !== null) {
        return { route, pathParameters };
      }
    }
    return null;
  };
}
