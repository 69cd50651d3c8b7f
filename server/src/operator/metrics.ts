import { hash, timingSafeEqual } from 'node:crypto';
import { SECOND } from '@frostlane/core';
import { sql } from 'kysely';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { bearerToken } from '../auth/sessions';
import type { Api } from '../http/api';
import { Refusal } from '../http/problems';
import type { Services } from '../services';

const digestOf = (token = ''): Buffer => hash('sha256', token, 'buffer');

function addGauges(registry: Registry, { db, clock, sockets }: Services): void {
  const gauge = (name: string, help: string, read: () => number | Promise<number>): Gauge =>
    new Gauge({
      name: `frostlane_${name}`,
      help,
      registers: [registry],
      async collect() {
        this.set(await read());
      },
    });

  // The other figures matter most while the database is away.
  const ofJobs = (figure: unknown): Promise<number> =>
    sql<{ value: number | null }>`select (${figure})::float8 as value from graphile_worker.jobs`
      .execute(db)
      .then(
        ({ rows }) => rows[0]?.value ?? 0,
        () => NaN,
      );

  gauge('sockets', 'Open sockets on this process', () => sockets.sockets.sockets.size);
  gauge('job_delay_seconds', 'How long the most overdue job has waited', () =>
    ofJobs(
      sql`greatest(0, extract(epoch from ${clock.now()} - min(run_at) filter (where attempts < max_attempts)))`,
    ),
  );
  gauge('failing_jobs', 'Jobs whose last try failed', () => ofJobs(sql`count(last_error)`));
}

/** Prometheus's format. With no METRICS_TOKEN there is no such route. */
export function serveMetrics({ app, services }: Api): void {
  const token = services.settings.METRICS_TOKEN;
  if (!token) return;

  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  addGauges(registry, services);
  const requests = new Histogram({
    name: 'frostlane_request_seconds',
    help: 'Time taken to answer',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.5, 2.5, 10],
    registers: [registry],
  });
  app.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    requests.observe({ method, route: routeOptions.url ?? 'none', status: statusCode }, elapsedTime / SECOND);
    done();
  });

  app.get('/metrics', async ({ headers }, reply) => {
    if (!timingSafeEqual(digestOf(bearerToken(headers.authorization)), digestOf(token))) {
      throw new Refusal(401, { code: 'signed_out', message: 'Send METRICS_TOKEN as a bearer token' });
    }
    return reply.type(registry.contentType).send(await registry.metrics());
  });
}
