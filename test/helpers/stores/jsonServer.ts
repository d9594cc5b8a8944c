import { once } from 'node:events';
import { createServer } from 'node:http';

/** `handleRequest` returns `[status, body]`. While `failureStatus` is set, every request receives that status. */
export async function startJsonServer(handleRequest) {
  const server = createServer(async (request, response) => {
    const [status, body] = jsonServer.failureStatus
      ? [jsonServer.failureStatus]
      : await handleRequest(request);
    response.writeHead(status, { 'content-type': 'application/json' });
    response.end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const jsonServer = {
    url: `http://127.0.0.1:${server.address().port}`,
    failureStatus: undefined,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
  return jsonServer;
}

export function getBearerToken(request) {
  return request.headers.authorization?.replace('Bearer ', '') ?? '';
}
