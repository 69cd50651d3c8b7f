import { useEffect, useRef, useState } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useDevice } from '../../../features/session';
import { useAppNavigation } from '../../../routes/navigators';
import {
  useAcceptMutation,
  useDeclineMutation,
  useSetOnlineMutation,
  useStartJobMutation,
} from '../../../store/endpoints/dispatch';

interface Refusal {
  code?: string;
  message?: string;
}

export interface JobActions {
  setOnline(online: boolean): Promise<void>;
  accept(id: string): Promise<void>;
  start(id: string): Promise<void>;
  decline(id: string): Promise<void>;
  /** What is on its way to the server. */
  pending: { online?: boolean; taking?: string; declining?: string };
  /** Kept here, since the offer that it is about may have left the list. */
  refusal?: Refusal;
  dismissRefusal(): void;
}

/** Runs an action once location is allowed: at once, or on coming back from the page that asks for it. */
function useWithLocation(): (action: () => Promise<void>, resume?: boolean) => Promise<void> {
  const navigation = useAppNavigation();
  const { location } = useDevice();
  const focused = useIsFocused();
  const wish = useRef<() => Promise<void>>(undefined);

  useEffect(() => {
    if (!focused) return;
    const action = wish.current;
    wish.current = undefined;
    if (action) void location.access().then((access) => (access === 'granted' ? action() : undefined));
  }, [focused, location]);

  return async (action, resume) => {
    if ((await location.access()) === 'granted') return action();
    if (resume) wish.current = action;
    navigation.navigate('LocationPermission');
  };
}

export function useJobActions(): JobActions {
  const navigation = useAppNavigation();
  const withLocation = useWithLocation();
  const [setOnline, switching] = useSetOnlineMutation();
  const [accept, accepting] = useAcceptMutation();
  const [start, starting] = useStartJobMutation();
  const [decline, declining] = useDeclineMutation();
  const [refusal, setRefusal] = useState<Refusal>();

  const switchTo = async (online: boolean): Promise<void> => setRefusal((await setOnline({ online })).error);

  const taking = (take: typeof accept) => (id: string) =>
    withLocation(async () => {
      const { data: job, error } = await take({ id });
      setRefusal(error);
      if (job?.startedAt) navigation.popTo('Tabs', { screen: 'ActiveJob' });
    });

  return {
    setOnline: (online) => (online ? withLocation(() => switchTo(true), true) : switchTo(false)),
    accept: taking(accept),
    start: taking(start),
    decline: async (id) => setRefusal((await decline({ id })).error),
    pending: {
      online: switching.isLoading ? switching.originalArgs?.online : undefined,
      taking: [accepting, starting].find(({ isLoading }) => isLoading)?.originalArgs?.id,
      declining: declining.isLoading ? declining.originalArgs?.id : undefined,
    },
    refusal,
    dismissRefusal: () => setRefusal(undefined),
  };
}
