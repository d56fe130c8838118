import { callDispatch } from "./http.js";
import { receive } from "./records.js";

/** A call that `brings` records puts them in that table, which is where every screen reads them. */
export const request = (call) => async (dispatch, _getState, session) => {
  const askedAt = performance.now();
  try {
    const answer = await callDispatch(session.dispatchKey, call);
    if (call.brings) dispatch(receive(call.brings, answer, askedAt, call.isWhole));
    return answer;
  } catch (refused) {
    if (refused.code === "unauthorized") session.onRefused();
    throw refused;
  }
};
