export { type Feature, useFeature, useNow } from './hooks';
export type { Session } from './session';
export { SessionProvider, useDevice, useSession } from './SessionProvider';
