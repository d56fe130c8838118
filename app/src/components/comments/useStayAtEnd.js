import { useRef, useState } from "react";

const NEAR_END_PX = 80;

/** Keeps a ScrollView at its end as it grows, unless the reader has scrolled back. */
export const useStayAtEnd = () => {
  const scroller = useRef(null);
  const lastTop = useRef(0);
  const [isAtEnd, setIsAtEnd] = useState(true);

  const showEnd = () => {
    setIsAtEnd(true);
    scroller.current?.scrollToEnd({ animated: false });
  };
  const follow = () => isAtEnd && showEnd();

  const onScroll = ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
    const below = contentSize.height - layoutMeasurement.height - contentOffset.y;
    // Growth puts the end out of view too, but only the reader moves the view up.
    if (below < NEAR_END_PX) setIsAtEnd(true);
    else if (contentOffset.y < lastTop.current) setIsAtEnd(false);
    lastTop.current = contentOffset.y;
  };

  return {
    isAtEnd,
    showEnd,
    scrolling: {
      ref: scroller,
      scrollEventThrottle: 50,
      onScroll,
      onContentSizeChange: follow,
      onLayout: follow,
    },
  };
};
