import pg from 'pg';

/**
 * Socket.IO's PostgreSQL adapter never gives back a connection that broke, or one that it got while it
 * was closing. Each would hold a place in the pool for ever, so this pool takes them back itself.
 */
export function openAdapterPool(
  connectionString: string,
  onError: (error: Error) => void,
): { pool: pg.Pool; close(): Promise<void> } {
  // One connection listens, and the other sends.
  const pool = new pg.Pool({ connectionString, max: 2, connectionTimeoutMillis: 10_000 });
  const lent = new Set<pg.PoolClient>();
  const takeBack = (client: pg.PoolClient): unknown => lent.has(client) && client.release(true);

  pool.on('error', onError);
  pool.on('acquire', (client) => lent.add(client));
  pool.on('release', (_error, client) => lent.delete(client));
  pool.on('connect', (client) => client.on('error', onError).on('end', () => takeBack(client)));

  return {
    pool,
    async close() {
      const patience = setInterval(() => lent.forEach((client) => void client.end()), 500);
      await pool.end();
      clearInterval(patience);
    },
  };
}
