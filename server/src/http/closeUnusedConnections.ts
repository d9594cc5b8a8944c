import type { FastifyInstance } from 'fastify';
import type { Socket } from 'node:net';

/** Node does not count a connection that has sent nothing as idle, so one would block the shutdown. */
export function closeUnusedConnectionsOnShutdown(app: FastifyInstance): void {
  const sockets = new Set<Socket>();
  app.server.on('connection', socket => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });
  app.addHook('preClose', async () => {
    // A connection whose request finishes later would otherwise stay open for the whole keep-alive timeout.
    app.server.keepAliveTimeout = 1;
    for (const socket of sockets) {
      if (socket.bytesRead === 0) {
        socket.destroy();
      }
    }
  });
}
