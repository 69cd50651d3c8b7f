import { Pill } from '@frostlane/app/src/components/form/Pill';
import { Text } from '@frostlane/app/src/components/Text';
import { Toggle } from '@frostlane/app/src/components/Toggle';
import { type GpsControls, readGps, setGps, TOP_SPEED_KMH } from '@frostlane/stand-ins/gps-controls';
import { type ReactNode, useReducer } from 'react';
import { View } from 'react-native';
import { Panel, Row } from './Panel';

const SPEEDS_KMH = [50, 100, TOP_SPEED_KMH];

export function GpsPanel(): ReactNode {
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const gps = readGps('driver');

  function set(controls: Partial<GpsControls>): void {
    setGps('driver', controls);
    redraw();
  }

  const switches = [
    { label: 'Pause', value: gps.paused, onChange: (paused: boolean) => set({ paused }) },
    { label: 'Lose signal', value: !gps.signal, onChange: (lost: boolean) => set({ signal: !lost }) },
    {
      label: 'Deny permission',
      value: gps.access === 'denied',
      onChange: (denied: boolean) => set({ access: denied ? 'denied' : 'granted' }),
    },
  ];

  return (
    <Panel icon="crosshairs-gps" title="Driver’s GPS">
      <Text variant="caption" color="muted">
        It drives to the job’s next stop by itself.
      </Text>
      <View role="radiogroup" aria-label="Speed" className="flex-row flex-wrap gap-1.5">
        {SPEEDS_KMH.map((speedKmh) => (
          <Pill
            key={speedKmh}
            label={`${speedKmh} km/h`}
            chosen={gps.speedKmh === speedKmh}
            onPress={() => set({ speedKmh })}
          />
        ))}
      </View>
      <View>
        {switches.map((control) => (
          <Row key={control.label} title={control.label}>
            <Toggle {...control} />
          </Row>
        ))}
      </View>
    </Panel>
  );
}
