import { grantChanged } from "../../../store/persisted/shift.js";

/** Remembers that location was granted, so that its loss can be told from never having had it. */
export const noteLocationGrant = ({ store, newId }) => ({
  isDue: () => {
    const { device, persisted } = store.getState();
    return device.locationAccess === "granted" && !persisted.shift.grantId;
  },
  run: () => store.commitBestEffort(grantChanged(newId())),
});
