import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

void preventAutoHideAsync();

/** The splash stays until this is mounted beside the first real screen, so no blank one shows between. */
export function HideSplash(): ReactNode {
  useEffect(() => hide(), []);
  return null;
}
