import { useLayoutEffect, useRef } from 'react';
import { useSelector } from 'react-redux';
import { selectQueueRestored, useActiveJob } from '../../../features/stage-queue';
import { useAppNavigation } from '../../../routes/navigators';

/** An app that was closed in the middle of a job opens on that job. */
export function useResumeJob(): void {
  const navigation = useAppNavigation();
  const restored = useSelector(selectQueueRestored);
  const underWay = useActiveJob() !== null;
  const decided = useRef(false);
  useLayoutEffect(() => {
    if (!restored || decided.current) return;
    decided.current = true;
    if (underWay) navigation.popTo('Tabs', { screen: 'ActiveJob' });
  }, [restored, underWay, navigation]);
}
