import { fileURLToPath } from 'node:url';
import { noop } from 'es-toolkit';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { ApiError } from '../errors.js';
import { logApiError } from '../logging.js';

const TIMEOUT_MS = 3000;
const POOL_WAIT_TIMEOUT_MS = 15_000;
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('./migrations', import.meta.url));

// The pool has one timeout for connecting and for waiting in its queue. An unreachable database should fail quickly,
// but a burst of requests should wait, so connections get their own timeout.
class ShortTimeoutClient extends pg.Client {
  constructor(options) {
    super({ ...options, connectionTimeoutMillis: TIMEOUT_MS, query_timeout: TIMEOUT_MS });
  }
}

/** Applies pending migrations. Replicas that start together take turns on an advisory lock. */
export const runMigrations = async (databaseUrl) => {
  try {
    await runner({
      databaseUrl: { connectionString: databaseUrl, connectionTimeoutMillis: TIMEOUT_MS },
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      advisoryLockMode: 'wait',
      singleTransaction: true,
      log: noop,
    });
  } catch (error) {
    throw new Error(`The database at DATABASE_URL could not be migrated: ${error.message || error.code}`, { cause: error });
  }
};

/** Returns a connection pool whose `query` rejects with `database_unavailable`. It reconnects on the next query. */
export const connectDatabase = (databaseUrl, log) => {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: POOL_WAIT_TIMEOUT_MS,
    Client: ShortTimeoutClient,
    min: 1,
  });
  pool.on('error', (error) => logApiError(log, new ApiError('database_unavailable', { cause: error })));

  const query = async (sql, values) => {
    try {
      return await pool.query(sql, values);
    } catch (error) {
      throw new ApiError('database_unavailable', { cause: error });
    }
  };
  return { query, close: () => pool.end() };
};
