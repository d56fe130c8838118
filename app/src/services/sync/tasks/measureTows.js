import { stopsOf } from "@tow/rules";
import { towMeasured } from "../../../store/runtime/live.js";
import { selectOffers, selectTow, stopsKeyOf } from "../../../store/selectors/index.js";
import { isSuccess } from "../../api/outcomes.js";

const selectUnmeasured = (state) =>
  state.device.isInFront && state.live.isReachable
    ? selectOffers(state).find(
        (offer) => selectTow(state, offer) && !(stopsKeyOf(offer) in state.live.tows),
      )
    : undefined;

/** Asks, once, how far each offer's tow is by road. */
export const measureTows = ({ api, store }) => ({
  isDue: () => selectUnmeasured(store.getState()) !== undefined,
  run: async () => {
    const offer = selectUnmeasured(store.getState());
    const [from, to] = stopsOf(offer);
    const data = { fromLat: from.lat, fromLng: from.lng, toLat: to.lat, toLng: to.lng };
    const outcome = await api.request("POST /route/eta", { data });
    if (!outcome.isAnswered || outcome.retryAfterMs) return false;
    const distanceM =
      isSuccess(outcome) && !outcome.data.approximate ? outcome.data.distanceM : null;
    store.dispatch(towMeasured({ stopsKey: stopsKeyOf(offer), distanceM }));
    return true;
  },
});
