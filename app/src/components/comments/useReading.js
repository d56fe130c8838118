import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useSelector } from "react-redux";
import { driverApp } from "../../services/phone/index.js";
import { selectUnread } from "../../store/selectors/index.js";

// What flies past between two looks has not been read.
const LOOK_EVERY_MS = 250;

/** A view's `{top, bottom}` in the window. */
export const edgesOf = (view) =>
  new Promise((resolve) =>
    view?.measureInWindow((_x, top, _width, height) => resolve({ top, bottom: top + height })),
  );

/**
 * Dispatch is told that a comment was read, so it counts only once both its edges have been inside
 * the `scroller`. `refOf(id)` is for its bubble, and `unseenAt` says where the next unread one is.
 */
export const useReading = (jobId) => {
  const unread = useSelector((state) => selectUnread(state, jobId));
  const isInFront = useSelector((state) => state.device.isInFront);
  const isLooking = useIsFocused() && isInFront && unread.length > 0;
  const scroller = useRef(null);
  const bubbles = useRef(new Map());
  const seenEdges = useRef(new Set());
  const [unseen, setUnseen] = useState(null);

  const look = async () => {
    if (!isLooking) return null;
    const views = [scroller.current, ...unread.map(({ id }) => bubbles.current.get(id))];
    const [frame, ...boxes] = await Promise.all(views.map(edgesOf));
    const edges = unread.flatMap(({ id }, index) =>
      Object.entries(boxes[index]).map(([side, y]) => ({ id, key: `${id} ${side}`, y })),
    );
    for (const { key, y } of edges) {
      if (y >= frame.top && y < frame.bottom) seenEdges.current.add(key);
    }
    const left = edges.filter(({ key }) => !seenEdges.current.has(key));
    const read = unread.map(({ id }) => id).filter((id) => !left.some((it) => it.id === id));
    if (read.length > 0) driverApp.markRead(jobId, read);
    return left[0] && (left[0].y < frame.top ? "above" : "below");
  };
  const onBeat = useEffectEvent(() => look().then(setUnseen));

  useEffect(() => {
    if (!isLooking) return undefined;
    const timer = setInterval(() => onBeat(), LOOK_EVERY_MS);
    return () => clearInterval(timer);
  }, [isLooking]);

  return {
    scroller,
    look,
    refOf: (id) => (view) => void bubbles.current.set(id, view),
    firstUnread: () => bubbles.current.get(unread[0]?.id),
    unseenAt: isLooking && unseen,
  };
};
