export type { Geo } from './geo/geo';
export { loadRegion } from './geo/region';
export { smtpMailer } from './messaging/mail';
export type { Sms } from './messaging/sms';
export { BUNDLED_REGION } from './paths';
export { buildServer, type Server } from './server';
export { readSettings, settingsSchema } from './settings';
export { runProgram, StartupError, stopOnSignal } from './startup';
export { addStaff } from './users/staff';
