import { isLoaded } from '@frostlane/core';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../../components/Button';
import { Card } from '../../../../components/Card';
import { Icon } from '../../../../components/Icon';
import { LightStatusBar } from '../../../../components/LightStatusBar';
import { RouteStops } from '../../../../components/order/RouteStops';
import { Text } from '../../../../components/Text';
import { Pinned, useLargeText } from '../../../../components/text-size';
import { useAnnouncement } from '../../../../components/use-announcement';
import { type JobAlert, useJobAlert, useStageQueue } from '../../../../features/stage-queue';
import { t } from '../../../../i18n';
import { useAppNavigation } from '../../../../routes/navigators';
import { StageButton } from '../StageButton';
import { describeAction } from '../waiting';

function adviceOn(alert: JobAlert): string {
  if (alert.kind === 'refused')
    return t('job.alert.refused', { action: describeAction(alert.action), number: alert.action.orderNumber });
  if (alert.kind === 'unreadable' || alert.kind === 'finished') return t(`job.alert.${alert.kind}`);
  if (alert.job.status === 'delivered') return t('job.alert.afterDelivery');
  return t(isLoaded(alert.job.status) ? 'job.alert.onBoard' : 'job.alert.doNotLoad');
}

function AlertPage({ alert }: { alert: JobAlert }): ReactNode {
  const navigation = useAppNavigation();
  const queue = useStageQueue();
  const insets = useSafeAreaInsets();
  const seen = useRef(false);
  const large = useLargeText();
  const title = t(`job.alert.title.${alert.kind}`);
  const job = 'job' in alert ? alert.job : undefined;
  const reason = 'reason' in alert ? alert.reason : null;
  const orderId = alert.kind === 'refused' ? alert.action.orderId : job?.id;
  useAnnouncement(title);
  useEffect(
    () => navigation.addListener('beforeRemove', (event) => seen.current || event.preventDefault()),
    [navigation],
  );

  async function acknowledge(leave: () => void): Promise<void> {
    if (seen.current) return;
    seen.current = true;
    await queue.acknowledge(alert);
    leave();
  }

  /** Pages about that job are no longer true. Any other stays as it was left. */
  function goBack(): void {
    const { routes } = navigation.getState();
    if (routes.some(({ params }) => params && 'id' in params && params.id === orderId)) navigation.popToTop();
    else navigation.goBack();
  }

  return (
    <View className="flex-1 bg-danger" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <LightStatusBar />
      <ScrollView tabIndex={0} contentContainerClassName="grow justify-center gap-3 px-edge py-6">
        {!large && (
          <View className="size-24 items-center justify-center self-center rounded-full bg-white">
            <Icon name={job ? 'hand-back-left' : 'cloud-alert'} size={52} color="danger" />
          </View>
        )}
        <Text role="heading" variant="display" color="white" className="text-center">
          {title}
        </Text>
        <Text variant="heading" color="white" className="mb-2 text-center">
          {adviceOn(alert)}
        </Text>
        {alert.kind !== 'unreadable' && (
          <Card className="gap-2">
            {job && (
              <>
                <Text variant="label" color="muted">
                  {job.number}
                </Text>
                <RouteStops pickup={job.pickup} dropoff={job.dropoff} />
              </>
            )}
            {reason ? <Text color="slate">{t('job.alert.reason', { reason })}</Text> : null}
          </Card>
        )}
      </ScrollView>
      <View className="gap-2 px-edge pb-3 pt-2">
        <Pinned>
          {job && isLoaded(job.status) && (
            <Button
              kind="outline"
              icon="lifebuoy"
              label={t('job.alert.askOffice')}
              onPress={() => acknowledge(() => navigation.replace('Problem', { id: job.id }))}
            />
          )}
          <StageButton label={t('job.alert.understood')} onPress={() => acknowledge(goBack)} />
        </Pinned>
      </View>
    </View>
  );
}

/** Covers the whole screen, and leaves only by its buttons. */
export function JobAlertScreen(): ReactNode {
  const [alert] = useState(useJobAlert());
  return alert && <AlertPage alert={alert} />;
}
