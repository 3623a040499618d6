import type { AxiosInstance } from 'axios';
import { createNetworkError, toRequestError } from './apiErrors';

export const REQUEST_TIMEOUT_MS = 15_000;

export interface ApiCall {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  query?: Record<string, string | number | null>;
  /** A `Uint8Array` sends its whole buffer. Any other object is sent as JSON. */
  body?: object;
  responseType?: 'arraybuffer';
  headers?: Record<string, string>;
  signal?: AbortSignal;
  /** The longest interval without progress. */
  timeoutMs?: number;
}

/** Bound to one token, so that a request can never carry a later session's token. */
export class ApiClient {
  private readonly httpClient: AxiosInstance;
  private readonly token: string | null;

  constructor(httpClient: AxiosInstance, token: string | null) {
    this.httpClient = httpClient;
    this.token = token;
  }

  /** For a download that the operating system writes straight to a file. */
  describeDownload(path: string): { url: string; headers: Record<string, string> } {
    return {
      url: this.httpClient.getUri({ url: path }),
      headers: { authorization: `Bearer ${this.token}` },
    };
  }

  /** Rejects with a `RequestError`. */
  async sendRequest<Result extends object = object>(call: ApiCall): Promise<Result> {
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const restartTimer = (): void => {
      clearTimeout(timer);
      // axios throttles progress events, so one can arrive after the request has ended.
      if (!controller.signal.aborted) {
        timer = setTimeout(abortRequest, call.timeoutMs ?? REQUEST_TIMEOUT_MS);
      }
    };
    restartTimer();
    call.signal?.addEventListener('abort', abortRequest);
    if (call.signal?.aborted) {
      abortRequest();
    }

    let data: unknown;
    try {
      ({ data } = await this.httpClient.request<unknown>({
        method: call.method,
        url: call.path,
        params: call.query,
        data: call.body,
        responseType: call.responseType,
        headers: { ...call.headers, authorization: this.token && `Bearer ${this.token}` },
        signal: controller.signal,
        onDownloadProgress: restartTimer,
        onUploadProgress: restartTimer,
      }));
    } catch (error) {
      throw toRequestError(error);
    } finally {
      abortRequest();
      clearTimeout(timer);
      call.signal?.removeEventListener('abort', abortRequest);
    }
    // A captive portal answers 200 with a page. That must not acknowledge an edit.
    if (typeof data !== 'object' || data === null) {
      throw createNetworkError(`the response to ${call.path} is not a JSON object`);
    }
    return data as Result;
  }
}
