import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useSelector } from "react-redux";
import { driverApp } from "../../services/phone/index.js";
import { selectDraft, selectThread } from "../../store/selectors/index.js";
import { useNotices } from "../banners/useNotices.js";
import { useBusy } from "../common/useBusy.js";
import { useWords } from "../common/useWords.js";
import { useReading } from "./useReading.js";
import { useThreadScroll } from "./useThreadScroll.js";

export const useComments = (job) => {
  const navigation = useNavigation();
  const words = useWords();
  const thread = useSelector((state) => selectThread(state, job.id));
  const driverId = useSelector((state) => state.session.driver?.id);
  const [draft, setDraft] = useState(useSelector((state) => selectDraft(state, job.id)));
  const [error, setError] = useState(null);
  const [, run] = useBusy();
  const reading = useReading(job.id);
  const { showEnd, showUnread, scrolling } = useThreadScroll(reading);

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
      refOf: reading.refOf,
      unseenAt: reading.unseenAt,
      composer: { draft, error },
      notices: useNotices({ jobId: job.id, except: ["comment"] }),
    },
    actions: {
      type,
      send: () => send(draft),
      reply: send,
      showUnread,
      retry: driverApp.retryComments,
      back: navigation.goBack,
    },
  };
};
