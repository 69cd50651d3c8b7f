import { sql } from 'kysely';
import type { z } from 'zod';
import type { Work } from '../services';

/** Work for later, kept in the database so that it outlives the process. */
export interface Job<Payload> {
  name: string;
  payload: z.ZodType<Payload>;
  /** It waits on an outside service, so other jobs that are due go first. */
  slow?: boolean;
}

/** The job exists only if the transaction commits. Things change meanwhile, so its handler checks again. */
export async function schedule<Payload>(
  work: Work,
  job: Job<Payload>,
  payload: Payload,
  runAt: Date = work.now,
  /** Replaces a waiting job with the same key. */
  key: string | null = null,
): Promise<void> {
  await sql`
    select from graphile_worker.add_job(
      ${job.name}, ${JSON.stringify(payload)}::json, run_at => ${runAt}, job_key => ${key},
      priority => ${job.slow ? 1 : 0}
    )
  `.execute(work.db);
}
