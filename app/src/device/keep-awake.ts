import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'frostlane';

export function keepAwake(): () => void {
  activateKeepAwakeAsync(TAG).catch(console.warn);
  return () => void deactivateKeepAwake(TAG).catch(console.warn);
}
