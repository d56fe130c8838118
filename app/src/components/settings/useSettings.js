import { useNavigation } from "@react-navigation/native";
import Constants from "expo-constants";
import { useState } from "react";
import { useSelector } from "react-redux";
import { driverApp } from "../../services/phone/index.js";
import { isSuccess } from "../../services/api/outcomes.js";
import { selectActiveJob, selectUnsent } from "../../store/selectors/index.js";
import { WORDS } from "../../words.js";
import { explain, showToast } from "../common/messages.js";
import { useBusy } from "../common/useBusy.js";

export const useSettings = () => {
  const navigation = useNavigation();
  const truck = useSelector((state) => state.persisted.shift.truck);
  const hasJob = useSelector((state) => Boolean(selectActiveJob(state)));
  const unsent = useSelector(selectUnsent);
  const [dialog, setDialog] = useState(null);
  const [isBusy, run] = useBusy();

  const detach = async () => {
    if (hasJob) return setDialog({ name: "blocked" });
    const outcome = await driverApp.detach(truck.id);
    if (outcome.code === "job_active") setDialog({ name: "blocked" });
    else if (!isSuccess(outcome)) showToast(explain(outcome));
  };

  const signOut = (options) =>
    driverApp.signOut(options).catch(() => setDialog({ name: "signOut", error: WORDS.notSaved }));

  return {
    state: { truck, hasJob, unsent, dialog, isBusy, version: Constants.expoConfig.version },
    actions: {
      detach: () => run(detach),
      askSignOut: () => setDialog({ name: "signOut" }),
      signOut,
      closeDialog: () => setDialog(null),
      back: navigation.goBack,
    },
  };
};
