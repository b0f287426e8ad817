import { dropDatabase, ensureDatabase, getDatabaseUrl } from '../../dev/database.js';
import { startDevBackend } from '../../dev/startBackend.js';
import { buildWebApp, serveBuild } from '../../dev/webServer.js';

/**
 * Serves the production web build on an ephemeral port, behind the real server with the scripted model and a
 * temporary database. REUSE_BUILD=1 skips the build.
 */
export const startBuiltApp = async ({ firstTokenDelayMs = 0, tokensPerSecond = 2000 } = {}) => {
  if (!process.env.REUSE_BUILD) {
    await buildWebApp();
  }
  const databaseUrl = getDatabaseUrl(`_e2e_${process.pid}`);
  await ensureDatabase(databaseUrl);
  const backend = await startDevBackend({ databaseUrl, firstTokenDelayMs, tokensPerSecond });
  const webServer = await serveBuild({ port: 0, backendUrl: backend.url });
  const close = async () => {
    await webServer.close();
    await backend.close();
    await dropDatabase(databaseUrl);
  };
  return { url: webServer.url, close };
};
