import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { Icon } from '../../../../components/Icon';
import { useShortScreen } from '../../../../components/text-size';

const FLAKE_ANGLES = [20, 65, 110, 155, 200, 245, 290, 335];
const SHRUNK = { transform: [{ scale: 0.6 }], marginVertical: -40 };

function Flake({
  angle,
  large,
  grown,
}: {
  angle: number;
  large: boolean;
  grown: SharedValue<number>;
}): ReactNode {
  const flight = useAnimatedStyle(() => ({
    transform: [{ rotate: `${angle}deg` }, { translateY: grown.value * (large ? 92 : 80) }],
  }));
  return (
    <Animated.View style={[{ position: 'absolute' }, flight]}>
      <Icon name="snowflake" size={large ? 26 : 16} color={large ? 'brand-deep' : 'ink'} />
    </Animated.View>
  );
}

/** A tick that springs up and throws snowflakes. Reanimated skips to the end where motion is reduced. */
export function SuccessMark(): ReactNode {
  const grown = useSharedValue(0);
  const growth = useAnimatedStyle(() => ({ transform: [{ scale: grown.value }] }));
  useEffect(() => grown.set(withSpring(1, { duration: 600, dampingRatio: 0.55 })), [grown]);
  return (
    <View
      aria-hidden
      className="size-[216px] items-center justify-center self-center"
      style={useShortScreen() && SHRUNK}
    >
      {FLAKE_ANGLES.map((angle, index) => (
        <Flake key={angle} angle={angle} large={index % 2 === 0} grown={grown} />
      ))}
      <Animated.View style={growth}>
        <View className="size-28 items-center justify-center rounded-full border-4 border-ink bg-brand">
          <Icon name="check-bold" size={64} />
        </View>
      </Animated.View>
    </View>
  );
}
