import { useNavigation } from "@react-navigation/native";
import { charactersLeft, isSendable } from "@tow/rules";
import { useEffect, useState } from "react";
import { useSelector } from "react-redux";
import { driverApp } from "../../services/phone/index.js";
import { selectThread, selectUnread } from "../../store/selectors/index.js";
import { WORDS } from "../../words.js";
import { useBusy } from "../common/useBusy.js";

// Outlives the screen, so that a look at the map does not lose what was typed.
const drafts = new Map();

export const useComments = (job) => {
  const navigation = useNavigation();
  const thread = useSelector((state) => selectThread(state, job.id));
  const isReading = useSelector(
    (state) => state.device.isInFront && selectUnread(state, job.id).length > 0,
  );
  const [draft, setDraft] = useState(drafts.get(job.id) ?? "");
  const [error, setError] = useState(null);
  const [, run] = useBusy();

  useEffect(() => {
    if (isReading) driverApp.markRead(job.id);
  }, [isReading, thread, job.id]);

  const type = (text) => {
    drafts.set(job.id, text);
    setDraft(text);
    setError(null);
  };

  const send = () =>
    driverApp.sendComment(job.id, draft).then(
      () => type(""),
      () => setError(WORDS.notSaved),
    );

  return {
    state: { thread, draft, error, left: charactersLeft(draft), canSend: isSendable(draft) },
    actions: {
      type,
      send: () => run(send),
      retry: () => driverApp.retryComments(),
      back: navigation.goBack,
    },
  };
};
