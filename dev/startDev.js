import { ensureDatabase, getDatabaseUrl } from './database.js';
import { startDevBackend, startStandInBackend } from './startBackend.js';
import { serveSource } from './webServer.js';

const DEFAULT_PORT = 5173;

const startBackend = async () => {
  const databaseUrl = getDatabaseUrl();
  try {
    await ensureDatabase(databaseUrl);
  } catch (error) {
    console.log(`${error.message}: using the stand-in backend. Start PostgreSQL or set DATABASE_URL for the real one.`);
    return { ...await startStandInBackend(), isScripted: true };
  }
  return startDevBackend({ databaseUrl, env: process.env });
};

try {
  const backend = await startBackend();
  const { url } = await serveSource({ port: Number(process.env.PORT || DEFAULT_PORT), backendUrl: backend.url });
  if (backend.isScripted) {
    console.log('Replies are scripted, not from a language model. Set MODEL_URL and MODEL_NAME to use a real one.');
  }
  console.log(`Inkwake is running at ${url}`);
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
