// These are not mutations of `api`, which holds back every refetch while one is under way: a slow
// upload would freeze the job's thread and map.
import { useDispatch } from "react-redux";
import { api } from "./api.js";
import { request } from "./request.js";

const [toJob, toDriver, toTruck] = ["jobs", "drivers", "trucks"].map((brings) => ({ brings }));

const CHANGES = {
  changeCompany: ["PATCH", "company", { refreshes: "Company" }],
  addKey: ["POST", "keys", { refreshes: "Keys" }],
  revokeKey: ["DELETE", "keys/:id", { refreshes: "Keys", doneIf: "not_found" }],
  addDriver: ["POST", "drivers", toDriver],
  changeDriver: ["PATCH", "drivers/:id", toDriver],
  endDuty: ["POST", "drivers/:id/end-duty", toDriver],
  addTruck: ["POST", "trucks", toTruck],
  changeTruck: ["PATCH", "trucks/:id", toTruck],
  releaseTruck: ["POST", "trucks/:id/release", toTruck],

  exportJobs: ["GET", "jobs.:format", { movesFile: true }],
  fetchJob: ["GET", "jobs/:id", toJob],
  addJob: ["POST", "jobs", toJob],
  changeJob: ["PATCH", "jobs/:id", toJob],
  offerJob: ["POST", "jobs/:id/offer", toJob],
  reassignJob: ["POST", "jobs/:id/reassign", toJob],
  recordStep: ["POST", "jobs/:id/steps", toJob],
  cancelJob: ["POST", "jobs/:id/cancel", toJob],
  correctJob: ["POST", "jobs/:id/corrections", toJob],
  eraseContact: ["DELETE", "jobs/:id/contact", { refreshes: "Log" }],
  settleFlag: ["DELETE", "jobs/:id/attention/:flagId"],

  addComment: ["POST", "jobs/:id/comments", { refreshes: "Comments" }],
  addWaybill: ["POST", "jobs/:id/waybills", { refreshes: "Waybills", movesFile: true }],
  fetchWaybill: ["GET", "waybills/:id/file", { movesFile: true }],
  shareJob: ["POST", "jobs/:id/share"],
  revokeShares: ["DELETE", "jobs/:id/share"],
};

/**
 * The named change, as a function that resolves with the answer or throws the refusal. It takes
 * `{id, body, query, idempotencyKey}`, and puts its ids in the path. `doneIf` is the refusal that
 * only says that an earlier try, or a colleague, has done it.
 */
export const useChange = (name) => {
  const dispatch = useDispatch();
  const [method, pattern, { refreshes, doneIf, ...options } = {}] = CHANGES[name];
  return (call) => {
    const path = pattern.replace(/:(\w+)/g, (_, id) => call[id]);
    const refresh = () => refreshes && dispatch(api.util.invalidateTags([refreshes]));
    return dispatch(request({ ...call, ...options, method, path }))
      .catch((refused) => {
        if (!doneIf || refused.code !== doneIf) throw refused;
      })
      .finally(refresh);
  };
};
