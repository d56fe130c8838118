import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useSelector } from "react-redux";
import { driverApp } from "../../services/phone/index.js";
import { selectUnread } from "../../store/selectors/index.js";

/** Dispatch is told that a comment was read, so the thread's end must really be in view. */
export const useMarkRead = (jobId, isEndInView) => {
  const unread = useSelector((state) => selectUnread(state, jobId));
  const isInFront = useSelector((state) => state.device.isInFront);
  const hasUnread = unread.length > 0;
  const isReading = useIsFocused() && isInFront && isEndInView && hasUnread;

  useEffect(() => {
    if (isReading) driverApp.markRead(jobId);
  }, [isReading, unread, jobId]);

  return { hasUnseen: hasUnread && !isEndInView };
};
