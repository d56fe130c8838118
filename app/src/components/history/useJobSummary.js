import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { useSelector } from "react-redux";
import { driverApp } from "../../services/phone/index.js";
import { selectEndedJob, selectThread } from "../../store/selectors/index.js";
import { useNotices } from "../banners/useNotices.js";
import { useMarkRead } from "../comments/useMarkRead.js";
import { progressOf } from "../common/progressOf.js";
import { useReload } from "../common/useReload.js";
import { useEndInView } from "./useEndInView.js";

/** `opened` is the job as History listed it. Its waiting steps may arrive while it is read. */
export const useJobSummary = (opened) => {
  const navigation = useNavigation();
  const job = useSelector((state) => selectEndedJob(state, opened.id)) ?? opened;
  const thread = useSelector((state) => selectThread(state, job.id));
  const { hasFailed, reload } = useReload(
    useCallback(() => driverApp.loadThread(job.id), [job.id]),
  );
  const { isEndInView, scrolling } = useEndInView(thread.length);
  useMarkRead(job.id, isEndInView);

  return {
    state: {
      job,
      steps: progressOf(job),
      thread,
      scrolling,
      hasThreadFailed: hasFailed && thread.length === 0,
      driverId: useSelector((state) => state.session.driver?.id),
      notices: useNotices({ jobId: job.id }),
    },
    actions: { reload, retryComments: driverApp.retryComments, back: navigation.goBack },
  };
};
