import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

const POSTGRES_PORT = 5432;

/** Starts a loopback TCP proxy in front of `databaseUrl`. Stopping it looks like a stopped PostgreSQL to clients. */
export const startDatabaseProxy = async (databaseUrl) => {
  const target = new URL(databaseUrl);
  const clientSockets = new Set();
  const server = createServer({ noDelay: true }, (socket) => {
    const upstream = connect({ host: target.hostname, port: target.port || POSTGRES_PORT, noDelay: true });
    clientSockets.add(socket);
    pipeline(socket, upstream, socket, () => clientSockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address();
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${port}`;

  const stopProxy = async () => {
    server.close();
    for (const socket of clientSockets) {
      socket.destroy();
    }
    await once(server, 'close');
  };
  const restartProxy = () => once(server.listen(port, '127.0.0.1'), 'listening');
  return { url: proxyUrl.href, stopProxy, restartProxy };
};
