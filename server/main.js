import { readSettings } from './settings.js';
import { startServer } from './startServer.js';

try {
  const server = await startServer(readSettings(process.env));
  process.on('SIGTERM', server.close);
  process.on('SIGINT', server.close);
} catch (error) {
  console.error(`Cannot start the server. ${error.message}`);
  process.exitCode = 1;
}
