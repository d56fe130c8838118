import { cancelRequestBody, isBlank } from "@tow/rules";
import { useSelector } from "react-redux";
import { driverApp } from "../../services/phone/index.js";
import { selectCancelRequest } from "../../store/selectors/index.js";
import { useWords } from "../common/useWords.js";
import { useReason } from "../modals/Reason/useReason.js";

/** The request's form, and the banner that stands until dispatch has settled it. */
export const useCancelRequest = (job) => {
  const { job: words, notSaved } = useWords();
  const sending = useSelector((state) => selectCancelRequest(state, job.id)?.state);

  const form = useReason(async (reason) => {
    if (isBlank(reason)) return words.needsReason;
    return driverApp.sendComment(job.id, cancelRequestBody(reason)).then(
      () => null,
      () => notSaved,
    );
  }, cancelRequestBody);

  const text = sending === "failed" ? words.cancelUnsent : words.cancelWaiting;
  return { form, banner: sending && { id: "request", icon: "hourglass-top", text } };
};
