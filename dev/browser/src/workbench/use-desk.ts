import { createHttp, type Outcome } from '@frostlane/app/src/services/http';
import { loadCache } from '@frostlane/app/src/store/kept-cache';
import { type ApiRoute, type ArgsOf, type ResultOf, SECOND, toRequest, type User } from '@frostlane/core';
import { deskRoutes, type DeskState, type PhoneName } from '@frostlane/dev-server/desk-routes';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { phoneStorage } from '../phone/storage';

export interface Desk extends DeskState {
  signedIn: Record<PhoneName, User | undefined>;
  act<Route extends ApiRoute>(route: Route, args: ArgsOf<Route>): Promise<ResultOf<Route> | undefined>;
}

async function userOf(phone: PhoneName): Promise<User | undefined> {
  const { api } = await loadCache(phoneStorage(phone));
  return Object.values(api?.queries ?? {}).find((entry) => entry?.endpointName === 'me')?.data as User;
}

/** The development server's state, read once a second and after each action. */
export function useDesk(url: string): { desk?: Desk; problem?: string } {
  const http = useMemo(() => createHttp(url, null), [url]);
  const [state, setState] = useState<Omit<Desk, 'act'>>();
  const [stopped, setStopped] = useState(false);
  const [refusal, setRefusal] = useState<string>();

  const refresh = useCallback(async () => {
    const { data } = (await http(toRequest(deskRoutes.state, undefined))) as Outcome<DeskState>;
    setStopped(!data);
    if (data)
      setState({ ...data, signedIn: { customer: await userOf('customer'), driver: await userOf('driver') } });
  }, [http]);

  useEffect(() => {
    void refresh();
    const timer = setInterval(refresh, SECOND);
    return () => clearInterval(timer);
  }, [refresh]);

  const act: Desk['act'] = async (route, args) => {
    const { data, error } = await http(toRequest(route, args));
    setRefusal(error?.message);
    await refresh();
    return data as never;
  };

  return {
    desk: state && { ...state, act },
    problem: stopped ? 'The development server has stopped. Start it with npm run dev.' : refusal,
  };
}
