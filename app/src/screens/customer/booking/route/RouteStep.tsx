import { type ReactNode, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { Button } from '../../../../components/Button';
import { Greeting } from '../../../../components/Greeting';
import { Notice } from '../../../../components/Notice';
import { LiveOrderCard } from '../../../../components/order/LiveOrderCard';
import {
  ENDS,
  useStops,
  useDraftRoute,
  useOpenConfirm,
  useStepNavigation,
  useSentPrice,
} from '../../../../features/booking';
import { t } from '../../../../i18n';
import { useKnownPlaces } from '../../places/known-places';
import { StepScreen } from '../StepScreen';
import { BookAgain } from './BookAgain';
import { TripCard } from './TripCard';

export function RouteStep(): ReactNode {
  const steps = useStepNavigation();
  const openConfirm = useOpenConfirm();
  const stops = useStops();
  const unanswered = useSentPrice() !== undefined;
  const { road, problems } = useDraftRoute();
  const page = useRef<ScrollView>(null);
  const [blocked, setBlocked] = useState(false);
  // Fetched ahead, so that the address page opens with them, offline too.
  useKnownPlaces();

  const missing = ENDS.find((end) => !stops[end]);
  const errors = blocked && missing ? { [missing]: t(`booking.route.missing.${missing}`) } : problems;

  function next(): void {
    const ready = ENDS.every((end) => stops[end] && !problems[end]);
    setBlocked(!ready);
    if (ready) steps.navigate('Cargo');
    else page.current?.scrollToEnd({ animated: false });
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
    <StepScreen step="Route" header={<Greeting />} above={<LiveOrderCard />} footer={footer} scrollRef={page}>
      <TripCard road={road} errors={errors} />
      <BookAgain />
    </StepScreen>
  );
}
