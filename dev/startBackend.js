import { noop } from 'es-toolkit';
import { createApp } from '../server/createApp.js';
import { registerRoutes } from '../server/routes/routes.js';
import { readSettings } from '../server/settings.js';
import { startServer } from '../server/startServer.js';
import { composeScriptedAnswer } from './model/composeScriptedAnswer.js';
import { startScriptedModel } from './model/startScriptedModel.js';

const LOOPBACK_HOST = '127.0.0.1';
// Every request in development and in end-to-end tests comes from one address.
const DEV_DEFAULTS = { LOG_LEVEL: 'warn', ADDRESS_HOURLY_LIMIT: '1000000' };
const SCRIPTED_MODEL_VARIABLES = { MODEL_NAME: 'scripted', MODEL_CONTEXT_TOKENS: '65536', MODEL_CONCURRENCY: '64' };

/** Starts the real server on an ephemeral port, with `env.MODEL_URL` if it is set and the scripted model otherwise. */
export const startDevBackend = async ({ databaseUrl, env = {}, firstTokenDelayMs, tokensPerSecond }) => {
  const isScripted = !env.MODEL_URL;
  const scriptedModel = isScripted ? await startScriptedModel({ firstTokenDelayMs, tokensPerSecond }) : null;
  const modelVariables = isScripted ? { ...SCRIPTED_MODEL_VARIABLES, MODEL_URL: scriptedModel.url } : {};

  try {
    const server = await startServer(
      readSettings({ ...DEV_DEFAULTS, ...env, ...modelVariables, DATABASE_URL: databaseUrl, HOST: LOOPBACK_HOST, PORT: '0' }),
    );
    const close = async () => {
      await server.close();
      await scriptedModel?.close();
    };
    return { url: server.url, isScripted, close };
  } catch (error) {
    await scriptedModel?.close();
    throw error;
  }
};

const answerFromScript = (kind, body, { onDelta }) => {
  const answer = composeScriptedAnswer(kind, body);
  for (const word of answer.text.split(/(?= )/)) {
    onDelta(word);
  }
  return answer;
};

/** Starts the server's routes over scripted answers, with no database, model or limits. */
export const startStandInBackend = async () => {
  const app = await createApp({ logLevel: DEV_DEFAULTS.LOG_LEVEL });
  await app.register(registerRoutes, { answerRequest: answerFromScript, deleteInstall: noop, getHealth: () => ({}) });
  const url = await app.listen({ host: LOOPBACK_HOST, port: 0 });
  return { url, close: () => app.close() };
};
