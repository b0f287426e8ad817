import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/inkwake';

const CONNECTION_TIMEOUT_MS = 2000;
const MISSING_DATABASE_CODE = '3D000';
// duplicate_database, or unique_violation when two CREATE DATABASE statements race.
const EXISTING_DATABASE_CODES = ['42P04', '23505'];

const getDatabaseName = (url) => decodeURIComponent(new URL(url).pathname.slice(1));

const replaceDatabaseName = (url, databaseName) => {
  const parsedUrl = new URL(url);
  parsedUrl.pathname = `/${databaseName}`;
  return parsedUrl.href;
};

/** Runs one statement on its own connection and resolves with the rows. */
export const queryDatabase = async (url, sql, values) => {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  await client.connect();
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
};

const checkDatabaseExists = async (url) => {
  try {
    await queryDatabase(url, 'SELECT 1');
    return true;
  } catch (error) {
    if (error.code === MISSING_DATABASE_CODE) {
      return false;
    }
    throw error;
  }
};

/** Returns DATABASE_URL, or the default, with `suffix` appended to the database name. */
export const getDatabaseUrl = (suffix = '') => {
  const url = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  if (!URL.canParse(url)) {
    throw new Error(
      'DATABASE_URL is invalid: expected a URL such as postgres://user:password@127.0.0.1:5432/inkwake',
    );
  }
  return replaceDatabaseName(url, getDatabaseName(url) + suffix);
};

/** Creates the database of `url` if it is missing. Rejects with a one-line message that omits the password. */
export const ensureDatabase = async (url) => {
  try {
    if (!(await checkDatabaseExists(url))) {
      const sql = `CREATE DATABASE ${pg.escapeIdentifier(getDatabaseName(url))}`;
      await queryDatabase(replaceDatabaseName(url, 'postgres'), sql);
    }
  } catch (error) {
    if (!EXISTING_DATABASE_CODES.includes(error.code)) {
      throw new Error(`PostgreSQL at ${new URL(url).host} is unavailable (${error.message || error.code})`, {
        cause: error,
      });
    }
  }
};

export const dropDatabase = async (url) => {
  const sql = `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(getDatabaseName(url))} WITH (FORCE)`;
  await queryDatabase(replaceDatabaseName(url, 'postgres'), sql);
};
