import { resolve } from 'node:path';
import { build, preview, type ProxyOptions } from 'vite';

export const PREVIEW_CONFIG_FILE = resolve('dev/preview/vite.config.mts');

export function createApiProxy(apiUrl: string): Record<string, ProxyOptions> {
  return { '/api/': { target: apiUrl, rewrite: path => path.replace('/api', '') } };
}

/** Writes the production build of the preview and the stories to build/preview. */
export async function buildPreview(): Promise<void> {
  await build({ configFile: PREVIEW_CONFIG_FILE, logLevel: 'error' });
}

interface PreviewServer {
  url: string;
  close: () => Promise<void>;
}

/** Serves the result of `buildPreview` on a free port. Stories need no `apiUrl`. */
export async function serveBuiltPreview(apiUrl?: string): Promise<PreviewServer> {
  const proxy = apiUrl === undefined ? {} : createApiProxy(apiUrl);
  const server = await preview({
    configFile: PREVIEW_CONFIG_FILE,
    logLevel: 'silent',
    preview: { host: '127.0.0.1', port: 0, proxy },
  });
  return { url: server.resolvedUrls?.local[0] ?? '', close: () => server.close() };
}
