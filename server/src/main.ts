import { loadRegion } from './geo/region';
import { smsGateway } from './messaging/sms';
import { smtpMailer } from './messaging/mail';
import { buildServer } from './server';
import { readSettings, settingsSchema } from './settings';
import { runProgram, stopOnSignal } from './startup';

await runProgram(async () => {
  const settings = readSettings(settingsSchema, process.env);
  const server = await buildServer({
    settings,
    clock: { now: () => new Date() },
    geo: await loadRegion(settings.GEO_FILE),
    mailer: smtpMailer(settings),
    sms: settings.SMS_URL ? smsGateway(settings.SMS_URL, settings.SMS_TOKEN) : undefined,
  });
  stopOnSignal(server.close);
  await server.jobs.start();
  await server.listen();
});
