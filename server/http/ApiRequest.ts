import type { IncomingMessage } from 'node:http';
import type { z } from 'zod';
import {
  createInvalidInputError,
  createUnauthenticatedError,
  RequestError,
} from '../../domain/core/errors';
import { parseInput } from '../../domain/core/validation';
import { calculateHash } from '../auth/secrets';
import type { Caller } from '../storage';

const MAX_JSON_BYTE_COUNT = 512 * 1024;

const utf8Decoder = new TextDecoder('utf-8', { fatal: true });

function parseJsonObject(body: Buffer): object {
  if (body.length === 0) {
    return {};
  }
  let value: unknown;
  try {
    value = JSON.parse(utf8Decoder.decode(body));
  } catch {
    throw createInvalidInputError('the request body must be JSON in UTF-8');
  }
  if (typeof value !== 'object' || value === null || Array.isArray(value)) {
    throw createInvalidInputError('the request body must be a JSON object');
  }
  return value;
}

export class ApiRequest {
  readonly message: IncomingMessage;
  readonly pathParameters: Record<string, string>;
  readonly now: Date;
  readonly tokenHash: string | null;
  private readonly queryString: string;

  constructor(
    message: IncomingMessage,
    pathParameters: Record<string, string>,
    queryString: string,
    now: Date,
  ) {
    this.message = message;
    this.pathParameters = pathParameters;
    this.queryString = queryString;
    this.now = now;
    const token = this.getToken();
    this.tokenHash = token && calculateHash(token);
  }

  getHeader(name: string): string | undefined {
    return this.message.headers[name]?.toString();
  }

  getToken(): string | null {
    return this.getHeader('authorization')?.match(/^Bearer (\S+)$/i)?.[1] ?? null;
  }

  /** Throws 401 without a bearer token. The storage checks that the token has a session. */
  getCaller(): Caller {
    if (this.tokenHash === null) {
      throw createUnauthenticatedError();
    }
    return { tokenHash: this.tokenHash, now: this.now };
  }

  /** A client can forge every `X-Forwarded-For` entry except those that trusted proxies appended. */
  getClientAddress(trustedProxyCount: number): string {
    const socketAddress = this.message.socket.remoteAddress ?? '';
    const addresses = [...(this.getHeader('x-forwarded-for')?.split(',') ?? []), socketAddress];
    return addresses.at(-1 - trustedProxyCount)?.trim() ?? socketAddress;
  }

  /** An empty parameter counts as absent. */
  parseQuery<Schema extends z.ZodType>(schema: Schema): z.output<Schema> {
    const entries = [...new URLSearchParams(this.queryString)].filter(([, value]) => value !== '');
    return parseInput(schema, Object.fromEntries(entries));
  }

  /** Validates the JSON body together with the path parameters. */
  async readInput<Schema extends z.ZodType>(schema: Schema): Promise<z.output<Schema>> {
    const body = parseJsonObject(await this.readBody(MAX_JSON_BYTE_COUNT));
    return parseInput(schema, { ...body, ...this.pathParameters });
  }

  /** Rejects as soon as the body exceeds `maxByteCount`, and discards the remainder. */
  readBody(maxByteCount: number): Promise<Buffer> {
    return new Promise((resolve, reject) => {
      const rejectOversizedBody = (): void =>
        reject(
          new RequestError(413, 'too_large', `the request body exceeds ${maxByteCount} bytes`),
        );
      if (Number(this.getHeader('content-length')) > maxByteCount) {
        rejectOversizedBody();
        return;
      }
      const chunks: Buffer[] = [];
      let byteCount = 0;
      this.message.on('data', (chunk: Buffer) => {
        byteCount += chunk.length;
        if (byteCount > maxByteCount) {
          rejectOversizedBody();
        } else {
          chunks.push(chunk);
        }
      });
      this.message.on('end', () => resolve(Buffer.concat(chunks)));
      this.message.on('error', () =>
        reject(createInvalidInputError('the request body is incomplete')),
      );
    });
  }
}
