import type { AddressInfo } from 'node:net';
import path from 'node:path';
import type { Plugin, ProxyOptions } from 'vite';

const configFile = path.join(__dirname, 'vite.config.mts');

function createServerOptions(apiUrl: string, port: number) {
  const proxy: Record<string, ProxyOptions> = {
    '/api/': {
      target: apiUrl,
      rewrite: url => url.replace('/api', ''),
      // Vite leaves the browser's connection open when the API aborts a response.
      configure(proxyServer) {
        proxyServer.on('proxyRes', (apiResponse, _request, response) =>
          apiResponse.once('error', () => response.destroy()),
        );
      },
    },
  };
  return { host: '127.0.0.1', port, strictPort: true, proxy };
}

/** Serves the source with hot reloading. */
export async function startDevPreview(
  apiUrl: string,
  port: number,
  plugins: Plugin[],
) {
  const { createServer } = await import('vite');
  const server = await createServer({
    configFile,
    plugins,
    logLevel: 'warn',
    server: createServerOptions(apiUrl, port),
  });
  return server.listen();
}

export async function buildPreview(outputDirectory: string): Promise<void> {
  const { build } = await import('vite');
  await build({
    configFile,
    logLevel: 'error',
    build: { outDir: outputDirectory },
  });
}

/** Serves the output of `buildPreview` on a free port. */
export async function serveBuiltPreview(
  outputDirectory: string,
  apiUrl: string,
) {
  const { preview } = await import('vite');
  const server = await preview({
    configFile: false,
    logLevel: 'silent',
    build: { outDir: outputDirectory },
    preview: createServerOptions(apiUrl, 0),
  });
  const { port } = server.httpServer.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, close: () => server.close() };
}
