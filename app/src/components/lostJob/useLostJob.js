import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useSelector } from "react-redux";
import { driverApp } from "../../services/phone/index.js";
import { selectThread, selectWaybills } from "../../store/selectors/index.js";
import { useNotices } from "../banners/useNotices.js";
import { useReading } from "../comments/useReading.js";
import { progressOf } from "../common/progressOf.js";
import { useCalls, useSystemApps } from "../common/useSystemApps.js";

export const useLostJob = (job) => {
  const navigation = useNavigation();
  const [isRemoving, setIsRemoving] = useState(false);
  const hasWaybill = useSelector((state) => selectWaybills(state, job.id).length > 0);
  const { scroller, refOf } = useReading(job.id);
  const { callDispatch, navigateTo } = useSystemApps();

  return {
    state: {
      // Dispatch will ask for these times. Whether it has them can no longer be said.
      steps: progressOf(job).map(({ status, at }) => ({ status, at })),
      thread: useSelector((state) => selectThread(state, job.id)),
      driverId: useSelector((state) => state.session.driver?.id),
      scroller,
      refOf,
      links: hasWaybill ? ["Documents"] : [],
      isRemoving,
      notices: useNotices({ jobId: job.id, except: ["jobLost", "comment"] }),
    },
    actions: {
      customerCalls: useCalls(job.contactPhone),
      callDispatch,
      navigateTo,
      open: (screen) => navigation.navigate(screen, { jobId: job.id }),
      retryComments: driverApp.retryComments,
      askRemove: () => setIsRemoving(true),
      keep: () => setIsRemoving(false),
      remove: () => driverApp.dismissLostJob(job.id),
      back: navigation.goBack,
    },
  };
};
