import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator, type NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { StackParams, TabParams } from './params';

export const Stack = createNativeStackNavigator<StackParams>();
export const Tabs = createBottomTabNavigator<TabParams>();

/** Screens draw their own header. */
export const HEADERLESS = { headerShown: false };

/** To reach a tab: `popTo('Tabs', { screen })`. */
export const useAppNavigation = (): NativeStackNavigationProp<StackParams> => useNavigation();
