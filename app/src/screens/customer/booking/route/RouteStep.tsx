import { type ReactNode, useState } from 'react';
import { Button } from '../../../../components/Button';
import { Greeting } from '../../../../components/Greeting';
import { Notice } from '../../../../components/Notice';
import { LiveOrderCard } from '../../../../components/order/LiveOrderCard';
import {
  ENDS,
  useDraft,
  useDraftRoute,
  useOpenConfirm,
  useStepNavigation,
  useUnanswered,
} from '../../../../features/booking';
import { t } from '../../../../i18n';
import { useKnownPlaces } from '../../places/known-places';
import { StepScreen } from '../StepScreen';
import { BookAgain } from './BookAgain';
import { TripCard } from './TripCard';

export function RouteStep(): ReactNode {
  const steps = useStepNavigation();
  const openConfirm = useOpenConfirm();
  const draft = useDraft();
  const unanswered = useUnanswered();
  const { road, problems } = useDraftRoute();
  const [blocked, setBlocked] = useState(false);
  // Fetched ahead, so that the address page opens with them, offline too.
  useKnownPlaces();

  const missing = ENDS.find((end) => !draft[end]);
  const errors = blocked && missing ? { [missing]: t(`booking.route.missing.${missing}`) } : problems;

  function next(): void {
    const ready = ENDS.every((end) => draft[end] && !problems[end]);
    setBlocked(!ready);
    if (ready) steps.navigate('Cargo');
  }

  const footer = (
    <>
      {unanswered && (
        <Notice
          tone="warning"
          title={t('booking.confirm.unanswered')}
          action={{ label: t('booking.confirm.review'), onPress: openConfirm }}
        />
      )}
      <Button label={t('common.next')} onPress={next} />
    </>
  );

  return (
    <StepScreen step="Route" header={<Greeting />} above={<LiveOrderCard />} footer={footer}>
      <TripCard road={road} errors={errors} />
      <BookAgain />
    </StepScreen>
  );
}
