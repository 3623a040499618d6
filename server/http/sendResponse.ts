import type { ServerResponse } from 'node:http';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { BinaryResponse, StreamedResponse } from './router';

// A smaller body fits in one packet with its headers, so compression would only cost time.
const MIN_COMPRESSED_BYTE_COUNT = 800;

const compress = promisify(gzip);

export async function sendResponse(
  response: ServerResponse,
  status: number,
  body: object,
): Promise<void> {
  const headers: Record<string, string | number> = { 'cache-control': 'no-store' };
  if (body instanceof StreamedResponse) {
    await pipeline(
      body.chunks,
      response.writeHead(status, { ...headers, 'content-type': body.contentType }),
    );
    return;
  }
  let content: Buffer;
  if (body instanceof BinaryResponse) {
    content = body.content;
    headers['content-type'] = body.contentType;
    headers['x-content-type-options'] = 'nosniff';
  } else {
    content = Buffer.from(JSON.stringify(body));
    headers['content-type'] = 'application/json';
    if (
      content.length >= MIN_COMPRESSED_BYTE_COUNT &&
      response.req.headers['accept-encoding']?.includes('gzip')
    ) {
      content = await compress(content);
      headers['content-encoding'] = 'gzip';
    }
  }
  headers['content-length'] = content.length;
  response.writeHead(status, headers).end(content);
}
