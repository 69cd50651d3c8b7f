import { colors } from '@frostlane/core/theme';
import type { ViewStyle } from 'react-native';

export const RESTING: ViewStyle = { boxShadow: `0 1px 4px ${colors.ink}0F` };
export const FLOATING: ViewStyle = { boxShadow: `0 2px 10px ${colors.ink}29` };
