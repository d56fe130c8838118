import { useNavigation } from "@react-navigation/native";
import { useSelector } from "react-redux";
import { driverApp } from "../../services/phone/index.js";
import { isSuccess } from "../../services/api/outcomes.js";
import { explain, showToast } from "../common/messages.js";
import { useBanners } from "../common/useBanners.js";
import { useBusy } from "../common/useBusy.js";
import { useNow } from "../common/useNow.js";
import { useReload } from "../common/useReload.js";

const RELOAD_MS = 5000;

export const useTruckSelect = () => {
  const navigation = useNavigation();
  // Until the server has said so, the driver may already have a truck.
  const trucks = useSelector(({ persisted }) =>
    persisted.shift.isKnown ? persisted.trucks : null,
  );
  const driverId = useSelector((state) => state.session.driver?.id);
  const { hasFailed, reload } = useReload(driverApp.loadTrucks, RELOAD_MS);
  const banners = useBanners(useNow(RELOAD_MS));
  const [attachingId, run] = useBusy();

  const attach = async (truckId) => {
    const outcome = await driverApp.attach(truckId);
    if (isSuccess(outcome)) return;
    showToast(explain(outcome));
    reload();
  };

  const isHeld = (truck) => truck.attachedDriverId !== null && truck.attachedDriverId !== driverId;

  return {
    state: {
      trucks: trucks?.map((truck) => ({
        truck,
        isHeld: isHeld(truck),
        isBusy: truck.id === attachingId,
      })),
      hasFailed,
      banners,
    },
    actions: {
      attach: (truckId) => run(() => attach(truckId), truckId),
      reload,
      openSettings: () => navigation.navigate("Settings"),
    },
  };
};
