import type { Order } from '@frostlane/core';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { RoundButton } from '../../../components/RoundButton';
import { Pinned, useLargeText, useShortScreen } from '../../../components/text-size';
import { SharingLine, SharingWarning } from '../../../features/location-sharing';
import { t } from '../../../i18n';
import { StopDetails, StopHeading } from './stop';
import { CargoStatus } from './temperature/CargoStatus';
import { RangeWarning } from './temperature/RangeWarning';
import { ReadingReminder } from './temperature/ReadingReminder';
import { WaitingNotice } from './waiting';
import type { Way } from './way/use-way';

/** Under the map. On the road, a short screen folds it down to its warnings and the stop's name. */
export function JobPanel({ job, way, onLog }: { job: Order; way: Way; onLog(): void }): ReactNode {
  const large = useLargeText();
  const foldable = useShortScreen() && way.driving;
  const [opened, setOpened] = useState(false);
  const [headHeight, setHeadHeight] = useState<number>();
  const folded = foldable && !opened;

  const page = useRef<ScrollView>(null);
  // The news is at the top.
  useEffect(() => void page.current?.scrollTo({ y: 0, animated: false }), [folded, job.readings.length]);

  return (
    <View
      className="shrink-[3] overflow-hidden rounded-t-sheet bg-white"
      style={folded && { maxHeight: headHeight }}
    >
      <ScrollView
        ref={page}
        tabIndex={0}
        persistentScrollbar={!folded}
        contentContainerClassName="px-edge pb-3"
      >
        <View
          className={`gap-2 pt-3 ${folded ? 'pb-2' : ''}`}
          // A screen that is out of sight may report no size.
          onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setHeadHeight(layout.height)}
        >
          <Pinned>
            <SharingWarning />
            <RangeWarning job={job} brief={folded} />
            <ReadingReminder job={job} onLog={folded ? undefined : onLog} />
            <View className="flex-row gap-2">
              <StopHeading job={job} way={way} withCash={!foldable} brief={folded} />
              {foldable && (
                <RoundButton
                  icon={folded ? 'chevron-up' : 'chevron-down'}
                  label={t(folded ? 'job.showDetails' : 'job.hideDetails')}
                  onPress={() => setOpened(folded)}
                />
              )}
            </View>
          </Pinned>
        </View>
        <View className="gap-2">
          <StopDetails job={job} way={way} withCash={foldable} />
          <CargoStatus job={job} />
          <SharingLine />
          {large && <WaitingNotice />}
        </View>
      </ScrollView>
    </View>
  );
}
