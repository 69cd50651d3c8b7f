import { useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/** Whether a scroll view holds more than it shows, and the props by which it tells. */
export function useOverflow(): [boolean, Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange'>] {
  const [overflows, setOverflows] = useState(false);
  const heights = useRef({ shown: Infinity, content: 0 });

  function measure(part: 'shown' | 'content', height: number): void {
    heights.current[part] = Math.round(height);
    setOverflows(heights.current.content > heights.current.shown);
  }

  return [
    overflows,
    {
      onLayout: ({ nativeEvent }) => measure('shown', nativeEvent.layout.height),
      onContentSizeChange: (_, height) => measure('content', height),
    },
  ];
}
