import { fitSignature, type Signature, SIGNATURE_BOX, signaturePath } from '@frostlane/core';
import { colors } from '@frostlane/core/theme';
import { type ReactNode, useRef, useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '../../../../components/Text';
import { t } from '../../../../i18n';

type Stroke = Signature[number];

/** Fills its parent, and lets touches through so that their places are the pad's. */
export function SignatureInk({ signature }: { signature: Signature }): ReactNode {
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%" viewBox={`0 0 ${SIGNATURE_BOX.width} ${SIGNATURE_BOX.height}`}>
        <Path
          d={signaturePath(signature)}
          fill="none"
          stroke={colors.ink}
          strokeWidth={5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

export interface SignatureProps {
  value: Signature;
  onChange(signature: Signature): void;
}

export function SignaturePad({ value, onChange }: SignatureProps): ReactNode {
  const width = useRef(SIGNATURE_BOX.width);
  const corner = useRef({ x: 0, y: 0 });
  // Touches can come faster than the pad is drawn.
  const stroke = useRef<Stroke>([]);
  const [drawing, setDrawing] = useState<Signature>([]);

  function draw({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    const { x, y } = corner.current;
    const scale = SIGNATURE_BOX.width / width.current;
    stroke.current = [...stroke.current, [(pageX - x) * scale, (pageY - y) * scale]];
    setDrawing([stroke.current]);
  }

  /** Only the first touch is sure to be measured from the pad: Android measures from whatever is under the finger. */
  function touch(event: GestureResponderEvent): void {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    corner.current = { x: pageX - locationX, y: pageY - locationY };
    draw(event);
  }

  function lift(): void {
    onChange(fitSignature([...value, stroke.current], SIGNATURE_BOX));
    stroke.current = [];
    setDrawing([]);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('job.delivery.pad')}
      className="aspect-[2/1] w-full touch-none select-none justify-end rounded-card bg-tile"
      onLayout={({ nativeEvent }) => (width.current = nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={touch}
      onResponderMove={draw}
      onResponderRelease={lift}
      onResponderTerminate={lift}
    >
      <View className="pointer-events-none mx-4 border-t border-input-line py-1.5">
        <Text variant="caption" color="muted">
          {t('job.delivery.signHere')}
        </Text>
      </View>
      <SignatureInk signature={[...value, ...drawing]} />
    </View>
  );
}
