import type { LatLng, Leg } from '@frostlane/core';
import { chequeredFlag } from '@frostlane/core/art';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDevice } from '../../features/session';
import { t } from '../../i18n';
import { Art } from '../Art';
import { Icon } from '../Icon';
import { FLOATING } from '../shadows';

const LOOKS = {
  pickup: {
    shape: 'rounded-full border-ink bg-white',
    sign: <Icon name="package-variant-closed" size={18} />,
  },
  dropoff: { shape: 'rounded-xl border-white bg-ink', sign: <Art svg={chequeredFlag} width={20} /> },
} as const;

interface SignProps {
  end: Leg['to'];
  /** The cargo has been loaded there, or delivered. */
  done?: boolean;
}

export function StopSign({ end, done }: SignProps): ReactNode {
  const { shape, sign } = LOOKS[end];
  return (
    <View accessible role="img" aria-label={t(`map.${done ? 'pinDone' : 'pin'}.${end}`)} className="p-2">
      <View className={`size-9 items-center justify-center border-[3px] ${shape}`} style={FLOATING}>
        {sign}
      </View>
      {done && (
        <View className="absolute right-0.5 top-0.5 rounded-full border-2 border-white bg-success p-px">
          <Icon name="check-bold" size={12} color="white" />
        </View>
      )}
    </View>
  );
}

export const StopPin = memo(function StopPin({ at, ...sign }: SignProps & { at: LatLng }): ReactNode {
  const { Marker } = useDevice().map;
  return (
    <Marker at={at}>
      <StopSign {...sign} />
    </Marker>
  );
});
