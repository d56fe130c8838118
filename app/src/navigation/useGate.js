import { useEffect, useState } from "react";
import { useSelector } from "react-redux";
import { driverApp } from "../services/phone/index.js";
import { selectActiveJob } from "../store/selectors/index.js";

const selectStage = ({ session, device, persisted: { shift } }) => {
  // Sign-in stays until the shift is known, so that the right screen comes first.
  if (session.phase === "signedOut" || session.waitingFor) return "signIn";
  if (session.phase !== "signedIn") return "starting";
  if (!shift.wasAskedForLocation && device.locationAccess !== "granted") return "permission";
  return shift.truck ? "shift" : "trucks";
};

const selectIsGranted = ({ session, device }) =>
  session.phase === "signedIn" && device.locationAccess === "granted";

/** Which screens exist right now. Signing out or ending a job then needs no navigation call. */
export const useGate = () => {
  const stage = useSelector(selectStage);
  const jobId = useSelector((state) => selectActiveJob(state)?.id);
  const status = useSelector((state) => selectActiveJob(state)?.status);
  const driverId = useSelector((state) => state.session.driver?.id);
  const isGranted = useSelector(selectIsGranted);
  const shownId = stage === "shift" && jobId;
  const [opened, setOpened] = useState({ id: shownId, count: 0 });
  if (shownId !== opened.id) setOpened({ id: shownId, count: opened.count + (shownId ? 1 : 0) });

  useEffect(() => {
    if (!isGranted) return;
    // From here on a lost permission is a banner, and never pulls the driver off their screen.
    driverApp.noteLocationAsked();
    driverApp.askForAlerts();
  }, [isGranted]);

  return { stage, driverId, jobId, status, isOnJob: Boolean(shownId), jobsOpened: opened.count };
};
