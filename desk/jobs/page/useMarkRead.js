import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useChange } from "../../store/changes.js";

const MOSTLY = { threshold: 0.9 };

/**
 * Settles the flags of a driver's ordinary `comments` once a person has seen them: those that
 * waited when the job was opened as soon as the thread is on screen, and later ones only at
 * `markAllRead`, since a desk may be left alone on a job.
 */
export const useMarkRead = (job, comments) => {
  const settleFlag = useChange("settleFlag");
  const [{ attention: waited }] = useState(job);
  const threadRef = useRef(null);

  const markRead = (flags) => {
    const isShown = ({ comment }) => comments?.some(({ id }) => id === comment.id);
    const unread = job.attention.filter((flag) => flag.kind === "comment" && isShown(flag));
    const seen = unread.filter(({ id }) => flags.some((flag) => flag.id === id));
    // A flag that could not be settled stays on screen, with its own button.
    return Promise.allSettled(seen.map(({ id }) => settleFlag({ id: job.id, flagId: id })));
  };

  const onView = useEffectEvent((entries) => entries.at(-1).isIntersecting && markRead(waited));
  const isLoaded = Boolean(comments);
  useEffect(() => {
    if (!isLoaded) return undefined;
    const observer = new IntersectionObserver((entries) => onView(entries), MOSTLY);
    observer.observe(threadRef.current);
    return () => observer.disconnect();
  }, [isLoaded]);

  return { threadRef, markAllRead: () => markRead(job.attention) };
};
