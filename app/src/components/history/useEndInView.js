import { useRef, useState } from "react";
import { SPACE } from "../../theme.js";

/** Whether the last of a ScrollView's `count` items is in view. A new one is not, until laid out. */
export const useEndInView = (count) => {
  const sizes = useRef({ top: 0, height: 0, contentHeight: Infinity });
  const [countInView, setCountInView] = useState(null);

  const measure = (change) => {
    const { top, height, contentHeight } = Object.assign(sizes.current, change);
    setCountInView(contentHeight - height - top <= SPACE.xl ? count : null);
  };

  return {
    isEndInView: countInView === count,
    scrolling: {
      scrollEventThrottle: 1,
      onScroll: ({ nativeEvent }) => measure({ top: nativeEvent.contentOffset.y }),
      onLayout: ({ nativeEvent }) => measure({ height: nativeEvent.layout.height }),
      onContentSizeChange: (_width, contentHeight) => measure({ contentHeight }),
    },
  };
};
