import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useEffectEvent, useLayoutEffect } from 'react';
import { useActiveJob, useAwaitedJobId } from '../../../features/stage-queue';
import type { TabParams } from '../../../routes/params';

/** Leaves Jobs for Active job as soon as the phone knows of a job under way, from storage or from the server. */
export function useResumeJob(): void {
  const tabs = useNavigation<BottomTabNavigationProp<TabParams>>();
  const awaitedId = useAwaitedJobId();
  const id = useActiveJob()?.id ?? awaitedId;
  const resume = useEffectEvent(() => {
    const { routes, index } = tabs.getState();
    // Unlike `navigate`, this leaves an alert or a form that lies over the tabs where it is.
    if (routes[index]?.name === 'Jobs') tabs.jumpTo('ActiveJob');
  });
  useLayoutEffect(() => {
    if (id) resume();
  }, [id]);
}
