import { once } from 'node:events';
import { createServer, request as sendRequest } from 'node:http';

/** A reverse proxy on loopback. When `shouldDropResponse` returns true, the server's response is lost after it has committed. */
export async function startFaultProxy(targetUrl) {
  const proxy = {
    targetUrl,
    requestLines: [],
    shouldDropResponse: _request => false,
    shouldStallRequest: () => false,
  };
  const server = createServer((request, response) => {
    const { method, url, headers } = request;
    proxy.requestLines.push(`${method} ${url}`);
    if (proxy.shouldStallRequest()) {
      return;
    }
    const upstreamRequest = sendRequest(
      proxy.targetUrl + url,
      { method, headers },
      upstreamResponse => {
        upstreamResponse.on('error', () => response.destroy());
        if (proxy.shouldDropResponse(request)) {
          upstreamResponse.resume();
          response.destroy();
        } else {
          upstreamResponse.pipe(
            response.writeHead(
              upstreamResponse.statusCode,
              upstreamResponse.headers,
            ),
          );
        }
      },
    );
    request.pipe(upstreamRequest).on('error', () => response.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(proxy, {
    url: `http://127.0.0.1:${server.address().port}`,
    async close() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  });
}
