import { useNavigation } from "@react-navigation/native";
import { useSelector } from "react-redux";
import { isSuccess } from "../../services/api/outcomes.js";
import { driverApp } from "../../services/phone/index.js";
import { selectLostJobs } from "../../store/selectors/index.js";
import { useNotices } from "../banners/useNotices.js";
import { useOfflineBanner } from "../banners/useOfflineBanner.js";
import { useTrackingBanner } from "../banners/useTrackingBanner.js";
import { explain, hideToast, showToast } from "../common/toasts.js";
import { useBusy } from "../common/useBusy.js";
import { useHasJustChanged } from "../common/useHasJustChanged.js";
import { useNow } from "../common/useNow.js";
import { useReload } from "../common/useReload.js";
import { useSystemApps } from "../common/useSystemApps.js";
import { useWords } from "../common/useWords.js";

const RELOAD_MS = 5000;

export const useTruckSelect = () => {
  const navigation = useNavigation();
  const words = useWords();
  const now = useNow(RELOAD_MS);
  // Until the server has said so, the driver may already have a truck.
  const trucks = useSelector(({ persisted }) =>
    persisted.shift.isKnown ? persisted.trucks : null,
  );
  const driverId = useSelector((state) => state.session.driver?.id);
  const { hasFailed, reload } = useReload(driverApp.loadTrucks, RELOAD_MS);
  const [attachingId, run] = useBusy();

  const attach = async (truckId) => {
    hideToast();
    const outcome = await driverApp.attach(truckId);
    if (isSuccess(outcome)) return;
    showToast(explain(words, outcome, words.trucks.attachUnanswered));
    reload();
  };

  const rows = trucks
    ?.map((truck) => ({
      truck,
      isHeld: truck.attachedDriverId !== null && truck.attachedDriverId !== driverId,
      isBusy: truck.id === attachingId,
    }))
    .sort((a, b) => a.isHeld - b.isHeld);

  return {
    state: {
      rows,
      // A tap that was aimed before the list moved would take the wrong truck.
      hasJustMoved: useHasJustChanged(rows?.map(({ truck }) => truck.id).join()),
      hasFailed,
      lostJobs: useSelector(selectLostJobs),
      notices: useNotices({ except: ["jobLost"] }),
      banners: [useTrackingBanner(now), useOfflineBanner(now)].filter(Boolean),
    },
    actions: {
      attach: (truckId) => run(() => attach(truckId), truckId),
      reload,
      callDispatch: useSystemApps().callDispatch,
      open: navigation.navigate,
    },
  };
};
