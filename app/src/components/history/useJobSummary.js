import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { useSelector } from "react-redux";
import { driverApp } from "../../services/phone/index.js";
import { selectJob, selectThread, selectWaybills } from "../../store/selectors/index.js";
import { useNotices } from "../banners/useNotices.js";
import { useReading } from "../comments/useReading.js";
import { progressOf } from "../common/progressOf.js";
import { useReload } from "../common/useReload.js";
import { useSystemApps } from "../common/useSystemApps.js";

export const useJobSummary = (job) => {
  const navigation = useNavigation();
  const thread = useSelector((state) => selectThread(state, job.id));
  // For some hours the phone keeps the job itself, since the car may still be on the truck.
  const isKept = useSelector((state) => selectJob(state, job.id)?.status === job.status);
  const hasWaybill = useSelector((state) => selectWaybills(state, job.id).length > 0);
  const { hasFailed, reload } = useReload(
    useCallback(() => driverApp.loadThread(job.id), [job.id]),
  );
  const { scroller, refOf } = useReading(job.id);

  return {
    state: {
      steps: progressOf(job),
      thread,
      scroller,
      refOf,
      links: isKept && ["Comments", ...(hasWaybill ? ["Documents"] : [])],
      hasThreadFailed: hasFailed && thread.length === 0,
      driverId: useSelector((state) => state.session.driver?.id),
      notices: useNotices({ jobId: job.id }),
    },
    actions: {
      open: (screen) => navigation.navigate(screen, { jobId: job.id }),
      callDispatch: useSystemApps().callDispatch,
      reload,
      retryComments: driverApp.retryComments,
      back: navigation.goBack,
    },
  };
};
