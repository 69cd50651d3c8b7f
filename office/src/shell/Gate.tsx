import { dayIn, isStaff, type Operator, operatorRoutes, type User, userRoutes } from '@frostlane/core';
import { type ReactNode, useEffect, useMemo } from 'react';
import { PageSkeleton, Pending } from '../components/states';
import { useClock } from '../live/clock';
import { stayConnected } from '../live/connection';
import { SignInPage } from '../pages/sign-in/SignInPage';
import { signedOut } from '../store/session';
import { useOfficeDispatch, useSession } from '../store/store';
import { useRead } from '../store/use-read';
import { OfficeContext } from './context';
import { BareFrame, Frame } from './Frame';
import { spellingFor } from './spelling';

function Office({ me, operator, token }: { me: User; operator: Operator; token: string }): ReactNode {
  useEffect(() => stayConnected(token), [token]);
  const today = useClock((now) => dayIn(operator.timeZone, now));
  const office = useMemo(() => ({ me, spelling: spellingFor(operator, today) }), [me, operator, today]);
  return (
    <OfficeContext value={office}>
      <Frame />
    </OfficeContext>
  );
}

function StaffOnly({ token }: { token: string }): ReactNode {
  const dispatch = useOfficeDispatch();
  const me = useRead(userRoutes.me, undefined, { follows: ['me'] });
  const operator = useRead(operatorRoutes.get, undefined);
  const outsider = me.data && !isStaff(me.data.role) ? me.data.authSubject : null;

  useEffect(() => {
    if (outsider) dispatch(signedOut(`${outsider} is not a staff account. Ask an administrator to add you.`));
  }, [outsider, dispatch]);

  if (me.data && operator.data && !outsider)
    return <Office me={me.data} operator={operator.data} token={token} />;
  const retry = (): void => [me, operator].forEach((read) => read.retry());
  return (
    <BareFrame>
      <Pending read={{ error: me.error ?? operator.error, retry }} skeleton={<PageSkeleton />} />
    </BareFrame>
  );
}

/** Sign-in shows at whatever address was asked for, so a link to an order still leads there afterwards. */
export function Gate(): ReactNode {
  const token = useSession((session) => session.token);
  return token ? <StaffOnly key={token} token={token} /> : <SignInPage />;
}
