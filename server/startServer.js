import { createAnswerService } from './answerService.js';
import { createApp } from './createApp.js';
import { connectDatabase, runMigrations } from './database/connection.js';
import { createCounters } from './database/counters.js';
import { logApiError } from './logging.js';
import { createModelClient } from './modelClient.js';
import { registerRoutes } from './routes/routes.js';

const EXPIRY_INTERVAL_MS = 10 * 60 * 1000;

const getStatus = (checkPromise) => checkPromise.then(() => 'up', () => 'down');

/**
 * Migrates the database and listens. `close()` refuses new requests and resolves when those in flight have finished.
 * `logStream` defaults to standard output.
 */
export const startServer = async (settings, { logStream } = {}) => {
  await runMigrations(settings.databaseUrl);

  const app = await createApp({ logLevel: settings.logLevel, logStream, trustedProxies: settings.trustedProxies });
  const { log } = app;
  const database = connectDatabase(settings.databaseUrl, log);
  const counters = createCounters(database, settings.limits);
  const modelClient = createModelClient(settings.model);
  const { contextTokens } = settings.model;
  const { answerRequest } = createAnswerService({ counters, modelClient, contextTokens, log });

  const getHealth = async () => {
    const [databaseStatus, modelStatus] = await Promise.all([
      getStatus(database.query('SELECT 1')),
      getStatus(modelClient.checkHealth()),
    ]);
    return { database: databaseStatus, model: modelStatus };
  };
  await app.register(registerRoutes, { answerRequest, deleteInstall: counters.deleteInstall, getHealth });

  const expireCounters = () => counters.deleteExpiredRows().catch((error) => logApiError(log, error));
  const expiryTimer = setInterval(expireCounters, EXPIRY_INTERVAL_MS);
  app.addHook('onClose', async () => {
    clearInterval(expiryTimer);
    await database.close();
  });
  await expireCounters();
  // Loads the HTTP client before the first reply needs it. A model that is still down is not an error.
  await getHealth();

  try {
    const url = await app.listen({ host: settings.host, port: settings.port });
    return { url, close: () => app.close() };
  } catch (error) {
    await app.close();
    throw error;
  }
};
