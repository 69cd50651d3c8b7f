import { createThrowawayDatabase } from '@frostlane/dev-server/databases';
import { openDatabase } from '../../src/db/connect';

/** Makes the database that each carrier of this run starts as a copy of. */
export default async function migrateOnce() {
  if (process.env.MIGRATED_DATABASE) return undefined;
  const { name, url, drop } = await createThrowawayDatabase();
  try {
    const { pool } = await openDatabase(url, console.error);
    await pool.end();
  } catch (error) {
    await drop();
    throw error;
  }
  process.env.MIGRATED_DATABASE = name;
  return drop;
}
