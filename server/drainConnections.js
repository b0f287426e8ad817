/**
 * Makes `app.close()` wait for requests in flight and nothing else. Node's own `close()` also waits for connections
 * that never sent a request, and for keep-alive connections that become idle after it is called.
 */
export const closeConnectionsWhenDrained = (app) => {
  const unusedSockets = new Set();
  app.server.on('connection', (socket) => {
    unusedSockets.add(socket);
    socket.once('close', () => unusedSockets.delete(socket));
  });
  app.server.on('request', ({ socket }) => unusedSockets.delete(socket));

  app.addHook('preClose', async () => {
    for (const socket of unusedSockets) {
      socket.destroy();
    }
  });
  app.addHook('onResponse', async () => {
    if (!app.server.listening) {
      app.server.closeIdleConnections();
    }
  });
};
