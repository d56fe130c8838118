import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useSelector } from "react-redux";
import { driverApp } from "../../services/phone/index.js";
import { selectDraft, selectThread, selectUnread } from "../../store/selectors/index.js";
import { useNotices } from "../banners/useNotices.js";
import { useBusy } from "../common/useBusy.js";
import { useWords } from "../common/useWords.js";
import { useStayAtEnd } from "./useStayAtEnd.js";

export const useComments = (job) => {
  const navigation = useNavigation();
  const words = useWords();
  const thread = useSelector((state) => selectThread(state, job.id));
  const driverId = useSelector((state) => state.session.driver?.id);
  const hasUnread = useSelector((state) => selectUnread(state, job.id).length > 0);
  const isInFront = useSelector((state) => state.device.isInFront);
  const [draft, setDraft] = useState(useSelector((state) => selectDraft(state, job.id)));
  const [error, setError] = useState(null);
  const [, run] = useBusy();
  const { isAtEnd, showEnd, scrolling } = useStayAtEnd();

  // Dispatch is told that a comment was read, so it must really be in view.
  const isReading = useIsFocused() && isInFront && isAtEnd && hasUnread;
  useEffect(() => {
    if (isReading) driverApp.markRead(job.id);
  }, [isReading, thread, job.id]);

  const type = (text) => {
    setDraft(text);
    setError(null);
    driverApp.saveDraft(job.id, text);
  };

  const send = (text) =>
    run(async () => {
      try {
        await driverApp.sendComment(job.id, text);
        type("");
        showEnd();
      } catch {
        setError(words.notSaved);
      }
    });

  return {
    state: {
      thread,
      driverId,
      scrolling,
      hasUnseen: hasUnread && !isAtEnd,
      composer: { draft, error },
      notices: useNotices({ jobId: job.id, except: ["comment"] }),
    },
    actions: {
      type,
      send: () => send(draft),
      reply: send,
      showEnd,
      retry: driverApp.retryComments,
      back: navigation.goBack,
    },
  };
};
