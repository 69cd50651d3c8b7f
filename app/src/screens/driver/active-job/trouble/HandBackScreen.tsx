import type { ReactNode } from 'react';
import { Button } from '../../../../components/Button';
import { useActiveJob, useStageQueue, useWaiting } from '../../../../features/stage-queue';
import { t } from '../../../../i18n';
import { useAppNavigation } from '../../../../routes/navigators';
import type { ScreenProps } from '../../../../routes/params';
import { useHandBackMutation } from '../../../../store/endpoints/held-jobs';
import { ReasonPage } from './ReasonPage';

export function HandBackScreen({ route }: ScreenProps<'HandBack'>): ReactNode {
  const { id } = route.params;
  const navigation = useAppNavigation();
  const queue = useStageQueue();
  // The key lets the queue see that the job is leaving by the driver's own wish.
  const [handBack] = useHandBackMutation({ fixedCacheKey: id });
  const underWay = useActiveJob()?.id === id;
  // The server keeps nothing that arrives after a hand-back.
  const unsent = useWaiting().some(({ orderId }) => orderId === id);

  async function send(reason: string): Promise<{ message?: string } | undefined> {
    const { error } = await handBack({ id, reason });
    if (error) return error;
    await queue.handedBack(id);
    navigation.popTo('Tabs', { screen: 'Jobs' });
    return undefined;
  }

  return (
    <ReasonPage kind="handBack" onSend={send} blocked={unsent ? t('job.trouble.sendingFirst') : undefined}>
      {underWay && (
        <Button
          kind="quiet"
          size="small"
          label={t('job.trouble.handBack.instead')}
          onPress={() => navigation.navigate('Problem', { id })}
        />
      )}
    </ReasonPage>
  );
}
