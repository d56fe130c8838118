import { towMeasured } from "../../../store/runtime/live.js";
import { selectOffers, stopsKeyOf } from "../../../store/selectors/index.js";
import { isSuccess } from "../../api/outcomes.js";

const selectUnmeasured = (state) =>
  state.device.isInFront && state.live.isReachable
    ? selectOffers(state).find((offer) => !(stopsKeyOf(offer) in state.live.tows))
    : undefined;

/** Asks, once, how far each offer's tow is by road. */
export const measureTows = ({ api, store }) => ({
  isDue: () => selectUnmeasured(store.getState()) !== undefined,
  run: async () => {
    const offer = selectUnmeasured(store.getState());
    const { pickupLat: fromLat, pickupLng: fromLng, dropLat: toLat, dropLng: toLng } = offer;
    const data = { fromLat, fromLng, toLat, toLng };
    const outcome = await api.request("POST /route/eta", { data });
    if (!outcome.isAnswered) return false;
    const distanceM = isSuccess(outcome) ? outcome.data.distanceM : null;
    store.dispatch(towMeasured({ stopsKey: stopsKeyOf(offer), distanceM }));
    return true;
  },
});
