import { once } from 'node:events';
import { createServer } from 'node:net';

/** All ports are held at once, so they are distinct. */
export async function findFreePorts(portCount) {
  const servers = Array.from({ length: portCount }, () =>
    createServer().listen(0, '127.0.0.1'),
  );
  await Promise.all(servers.map(server => once(server, 'listening')));
  const ports = servers.map(server => server.address().port);
  await Promise.all(servers.map(server => once(server.close(), 'close')));
  return ports;
}
