import type { Order } from '@frostlane/core';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Chip } from '../../../../components/Chip';
import { Icon } from '../../../../components/Icon';
import { NavigationMap } from '../../../../components/map/NavigationMap';
import { Text } from '../../../../components/Text';
import { useLargeText, useShortScreen } from '../../../../components/text-size';
import { useOnline } from '../../../../features/connection';
import { useWaitingCount } from '../../../../features/stage-queue';
import { t } from '../../../../i18n';
import { instructionFor } from './instruction';
import type { Way } from './use-way';

/** The panel's rounded corners lie over the map's foot. */
const UNDER_PANEL = 24;
const ROOM_FOR_VEHICLE = 80;

export function JobMap({ job, way }: { job: Order; way: Way }): ReactNode {
  const { icon, title, detail } = instructionFor(job, way, useOnline());
  const waiting = useWaitingCount() > 0;
  const [top, setTop] = useState(0);
  const [height, setHeight] = useState(0);
  const short = useShortScreen();
  // With large text the chip would cover the vehicle, so the panel says it.
  const large = useLargeText();
  // Where room is short, the map gets it on the road and the panel gets it at a stop.
  const flexBasis = way.driving && !short ? 360 : 0;
  const givesWay = large && !way.driving;
  const minHeight = top + UNDER_PANEL + (givesWay ? 0 : ROOM_FOR_VEHICLE);
  const squeezedOut = givesWay && height < minHeight + ROOM_FOR_VEHICLE;
  return (
    <View
      className="shrink grow"
      style={{ marginBottom: -UNDER_PANEL, minHeight, flexBasis }}
      // A screen that is out of sight may report no size.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setHeight(layout.height)}
    >
      {!squeezedOut && (
        <NavigationMap
          pickup={job.pickup}
          dropoff={job.dropoff}
          to={way.to}
          route={way.route}
          position={way.position}
          insets={{ top, bottom: UNDER_PANEL }}
        />
      )}
      <View
        className="absolute inset-x-3 top-0 pt-3"
        onLayout={({ nativeEvent }) => setTop(nativeEvent.layout.height)}
      >
        <View className="flex-row items-center gap-3 rounded-card bg-ink px-4 py-2.5">
          <Icon name={icon} size={short ? 32 : 40} color="brand" />
          <View className="flex-1">
            <Text variant={short ? 'heading' : 'title'} color="white" maxFontSizeMultiplier={1.4}>
              {title}
            </Text>
            <Text
              variant={short ? 'detail' : 'body'}
              color="white"
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}
              className="text-left"
            >
              {detail}
            </Text>
          </View>
        </View>
      </View>
      {waiting && !large && (
        <View role="status" className="absolute left-3" style={{ top: top + 8 }}>
          <Chip tone="brand" icon="cloud-upload-outline" label={t('job.waiting.chip')} />
        </View>
      )}
    </View>
  );
}
