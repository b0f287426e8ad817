import { ensureDatabase, getDatabaseUrl } from '../../dev/database.js';
import { findChromiumPath } from './chromium.js';

/** Exits with one line if Chromium or PostgreSQL is missing. */
export const checkPrerequisites = async () => {
  try {
    findChromiumPath();
    await ensureDatabase(getDatabaseUrl());
  } catch (error) {
    console.error(error.message);
    process.exit(1);
  }
};
