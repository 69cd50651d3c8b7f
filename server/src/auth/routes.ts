import { authRoutes, type Identity } from '@frostlane/core';
import type { Api } from '../http/api';
import { invalid } from '../http/problems';
import { transact } from '../services';
import { findOrCreateUser } from '../users/users';
import { sendCode, spendCode } from './codes';
import { limitCodes } from './limits';
import { endSession, startSession } from './sessions';
import { SWEEP_EXPIRED, sweepExpired } from './sweep';
import { watchSockets } from './watch-sockets';

const subjectOf = ({ email, phone }: Identity): string => email ?? phone ?? '';

export function serveAuth(api: Api): void {
  api.answer(authRoutes.start, async (context, { body, ip }) => {
    if (body.phone && !context.sms)
      throw invalid('phone', 'We can’t send texts. Sign in with your e-mail address');
    const subject = subjectOf(body);
    await limitCodes(context, subject, ip);
    await sendCode(context, subject);
    return {};
  });

  api.answer(authRoutes.verify, async (context, { body }) => {
    const subject = subjectOf(body);
    await spendCode(context, subject, body.code);
    return transact(context, async (work) => ({
      token: await startSession(work, await findOrCreateUser(work, subject)),
    }));
  });

  api.write(authRoutes.signOut, async (work, { caller }) => {
    await endSession(work, caller.sessionHash);
    return {};
  });

  api.answer(authRoutes.revoke, async (context, { body }) => {
    await transact(context, (work) => endSession(work, body.tokenHash));
    return {};
  });

  api.repeat(SWEEP_EXPIRED, sweepExpired);
  watchSockets(api);
}
