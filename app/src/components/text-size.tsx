import { createContext, type PropsWithChildren, type ReactNode, use } from 'react';
import { useWindowDimensions } from 'react-native';

/** How far text follows the phone's text size. */
const LIMITS = { scrolling: 2, pinned: 1.4 };
/** In points of unscaled text. */
const ROOM_FOR_A_ROW = 270;
const ROOM_FOR_FULL_WORDS = 360;
const ROOM_FOR_PICTURES = 730;

const TextLimit = createContext(LIMITS.scrolling);

/** Goes around what does not scroll. Its text grows less, so that it leaves the page some room. */
export function Pinned({ children }: PropsWithChildren): ReactNode {
  return <TextLimit value={LIMITS.pinned}>{children}</TextLimit>;
}

/** For a sheet or a dialog, which a pinned button may have opened. */
export function Unpinned({ children }: PropsWithChildren): ReactNode {
  return <TextLimit value={LIMITS.scrolling}>{children}</TextLimit>;
}

export const useTextLimit = (own = Infinity): number => Math.min(own, use(TextLimit));

/** The text is so large for this screen that rows stack, and decoration gives way to words. */
export function useLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / useTextLimit(fontScale) < ROOM_FOR_A_ROW;
}

/** So few words fit a line that a row keeps only what it needs. */
export function useNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOM_FOR_FULL_WORDS;
}

/** So few lines fit on this screen that pictures shrink. */
export function useShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < ROOM_FOR_PICTURES;
}
