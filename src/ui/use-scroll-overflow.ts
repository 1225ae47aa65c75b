import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/** Pixel rounding can make content that fits this much taller than its viewport. */
const HEIGHT_TOLERANCE = 1;

interface ScrollOverflow {
  /** True when the content is taller than the ScrollView that receives `measurementProps`. */
  isScrollable: boolean;
  measurementProps: Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange'>;
}

export function useScrollOverflow(): ScrollOverflow {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);

  return {
    isScrollable: contentHeight > viewportHeight + HEIGHT_TOLERANCE,
    measurementProps: {
      onLayout: (event) => setViewportHeight(event.nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => setContentHeight(height),
    },
  };
}
