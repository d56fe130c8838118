import { useRef } from "react";
import { SPACE } from "../../theme.js";
import { edgesOf } from "./useReading.js";

const NEAR_END_PX = 80;

/**
 * Keeps a thread at its end as it grows, unless the reader has scrolled back. It never scrolls past
 * an unread comment, so it also opens at the first of those.
 */
export const useThreadScroll = ({ scroller, firstUnread, look }) => {
  const view = useRef({ top: 0, isAtEnd: true });

  const showEnd = () => scroller.current?.scrollToEnd({ animated: false });

  const showUnread = async ({ isAsked }) => {
    const views = [scroller.current, scroller.current?.getInnerViewRef(), firstUnread()];
    const [frame, content, bubble] = await Promise.all(views.map(edgesOf));
    const height = frame.bottom - frame.top;
    // One that is taller than the screen is read a screenful at a time.
    const isHalfRead = isAsked && bubble.top <= frame.top + SPACE.m && bubble.bottom > frame.bottom;
    const from = isHalfRead ? frame.bottom - SPACE.xl : bubble.top - SPACE.s;
    const end = Math.max(0, content.bottom - content.top - height);
    // One that the reader has skipped does not pull them back.
    const isSkipped = !isAsked && bubble.top < frame.top;
    const top = isSkipped ? end : Math.min(from - content.top, end);
    view.current = { top, isAtEnd: top === end };
    scroller.current?.scrollTo({ y: top, animated: false });
    look();
  };

  const follow = () => {
    if (!view.current.isAtEnd) return;
    if (firstUnread()) showUnread({ isAsked: false });
    else showEnd();
  };

  const onScroll = ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
    const top = contentOffset.y;
    const isNearEnd = contentSize.height - layoutMeasurement.height - top < NEAR_END_PX;
    // Growth puts the end out of view too, but only the reader moves the view up.
    view.current = { top, isAtEnd: isNearEnd || (view.current.isAtEnd && top >= view.current.top) };
  };

  return {
    showEnd,
    showUnread: () => showUnread({ isAsked: true }),
    scrolling: {
      ref: scroller,
      scrollEventThrottle: 1,
      onScroll,
      onContentSizeChange: follow,
      onLayout: follow,
    },
  };
};
