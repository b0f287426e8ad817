import { fileURLToPath } from 'node:url';
import { build, createServer, preview } from 'vite';

const configFile = fileURLToPath(new URL('./vite.config.js', import.meta.url));

const getServerOptions = ({ port, backendUrl }) => ({
  host: '127.0.0.1',
  port,
  strictPort: true,
  proxy: { '/api': { target: backendUrl, rewrite: (path) => path.replace('/api', '') } },
});

const describeServer = (server) => ({ url: server.resolvedUrls.local[0], close: () => server.close() });

/** Serves the app from source, with /api proxied to `backendUrl`. */
export const serveSource = async (options) =>
  describeServer(await (await createServer({ configFile, server: getServerOptions(options) })).listen());

export const buildWebApp = () => build({ configFile });

/** Serves the output of buildWebApp, with /api proxied to `backendUrl`. */
export const serveBuild = async (options) =>
  describeServer(await preview({ configFile, preview: getServerOptions(options) }));
