import { useRef, useState } from "react";

const NEAR_END_PX = 80;

/** Keeps a ScrollView at its end as it grows, unless the reader has scrolled back. */
export const useStayAtEnd = () => {
  const scroller = useRef(null);
  // State alone would come too late for a comment that arrives in mid-scroll.
  const view = useRef({ top: 0, isAtEnd: true });
  const [isAtEnd, setIsAtEnd] = useState(true);

  const showEnd = () => scroller.current?.scrollToEnd({ animated: false });
  const follow = () => view.current.isAtEnd && showEnd();

  const onScroll = ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
    const top = contentOffset.y;
    const isNearEnd = contentSize.height - layoutMeasurement.height - top < NEAR_END_PX;
    // Growth puts the end out of view too, but only the reader moves the view up.
    view.current = { top, isAtEnd: isNearEnd || (view.current.isAtEnd && top >= view.current.top) };
    setIsAtEnd(view.current.isAtEnd);
  };

  return {
    isAtEnd,
    showEnd,
    scrolling: {
      ref: scroller,
      scrollEventThrottle: 1,
      onScroll,
      onContentSizeChange: follow,
      onLayout: follow,
    },
  };
};
