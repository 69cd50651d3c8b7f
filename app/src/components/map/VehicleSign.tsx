import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '../../i18n';
import { Icon } from '../Icon';

const LOOKS = {
  live: { halo: 'bg-brand/30', body: 'border-ink bg-brand', ink: 'ink' },
  stale: {
    halo: 'border-2 border-dashed border-muted bg-muted/10',
    body: 'border-muted bg-line',
    ink: 'muted',
  },
  unheard: { halo: '', body: 'border-muted bg-white', ink: 'muted' },
} as const;

export type VehicleLook = keyof typeof LOOKS;

const COMPASS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

interface Props {
  look: VehicleLook;
  heading: number | null;
}

function describe({ look, heading }: Props): string {
  if (look !== 'live') return t('map.vehicleLastSeen');
  if (heading === null) return t('map.vehicle');
  return t('map.vehicleHeading', { way: t(`map.compass.${COMPASS[Math.round(heading / 45)] ?? 'n'}`) });
}

export const VehicleSign = memo(function VehicleSign({ look, heading }: Props): ReactNode {
  const { halo, body, ink } = LOOKS[look];
  const pointing = look === 'live' && heading !== null;
  const facesWest = heading !== null && heading > 180;
  return (
    <View
      accessible
      role="img"
      aria-label={describe({ look, heading })}
      className={`size-[72px] items-center justify-center rounded-full ${halo}`}
    >
      {/* A circle with one square corner, which points the way. */}
      <View
        className={`absolute size-touch rounded-[22px] border-[3px] ${body}`}
        style={pointing && { borderTopLeftRadius: 2, transform: [{ rotate: `${heading + 45}deg` }] }}
      />
      <View style={{ transform: [{ scaleX: facesWest ? -1 : 1 }] }}>
        <Icon name="truck" size={22} color={ink} />
      </View>
    </View>
  );
});
