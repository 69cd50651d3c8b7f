import { operatorRoutes } from '@frostlane/core';
import { sql } from 'kysely';
import type { Api } from '../http/api';
import { Refusal } from '../http/problems';
import { serveMetrics } from './metrics';

export function serveOperator(api: Api): void {
  serveMetrics(api);

  api.answer(operatorRoutes.health, async ({ db }) => {
    await sql`select 1`.execute(db).catch(() => {
      throw new Refusal(503, { code: 'not_ready', message: 'The database does not answer' });
    });
    return { status: 'ok' as const };
  });

  api.answer(operatorRoutes.get, ({ settings, sms, geo }) => ({
    currency: settings.CURRENCY,
    timeZone: settings.TIME_ZONE,
    phoneRegion: settings.PHONE_REGION,
    smsSignIn: sms !== undefined,
    area: geo.area,
  }));
}
