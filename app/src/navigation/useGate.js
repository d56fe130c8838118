import { useEffect } from "react";
import { useSelector } from "react-redux";
import { driverApp } from "../services/phone/index.js";
import { selectActiveJob } from "../store/selectors/index.js";

const selectStage = ({ session, device, persisted: { shift } }) => {
  if (session.phase !== "signedIn") return session.phase === "signedOut" ? "signIn" : "starting";
  if (!shift.wasAskedForLocation && device.locationAccess !== "granted") return "permission";
  return shift.truck ? "shift" : "trucks";
};

const selectIsGranted = ({ session, device }) =>
  session.phase === "signedIn" && device.locationAccess === "granted";

/** Which screens exist right now. Signing out or ending a job then needs no navigation call. */
export const useGate = () => {
  const stage = useSelector(selectStage);
  const jobId = useSelector((state) => selectActiveJob(state)?.id);
  const isGranted = useSelector(selectIsGranted);

  useEffect(() => {
    if (!isGranted) return;
    // From here on a lost permission is a banner, and never pulls the driver off their screen.
    driverApp.noteLocationAsked();
    driverApp.askForAlerts();
  }, [isGranted]);

  return { stage, jobId };
};
