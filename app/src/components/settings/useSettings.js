import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useSelector } from "react-redux";
import { isSuccess } from "../../services/api/outcomes.js";
import { appVersion, driverApp } from "../../services/phone/index.js";
import {
  selectActiveJob,
  selectIsDutyElsewhere,
  selectUnsent,
} from "../../store/selectors/index.js";
import { useNotices } from "../banners/useNotices.js";
import { explain, showToast } from "../common/toasts.js";
import { useBusy } from "../common/useBusy.js";
import { usePhoneLinks } from "../common/usePhoneLinks.js";
import { useWords } from "../common/useWords.js";

export const useSettings = () => {
  const navigation = useNavigation();
  const words = useWords();
  const truck = useSelector((state) => state.persisted.shift.truck);
  const jobId = useSelector((state) => selectActiveJob(state)?.id);
  const [opened, setOpened] = useState(null);
  const [isBusy, run] = useBusy();
  // Both dialogs speak of the job, and offer other choices without it.
  const open = (name, error) => setOpened({ name, error, jobId });

  const detach = async () => {
    if (jobId) return open("blocked");
    const outcome = await driverApp.detach(truck.id);
    if (!isSuccess(outcome)) showToast(explain(words, outcome, words.trucks.detachUnanswered));
  };

  return {
    state: {
      truck,
      hasJob: Boolean(jobId),
      isDutyElsewhere: useSelector(selectIsDutyElsewhere),
      unsent: useSelector(selectUnsent),
      dialog: opened?.jobId === jobId ? opened : null,
      isBusy,
      notices: useNotices(),
      version: appVersion,
    },
    actions: {
      links: usePhoneLinks(),
      detach: () => run(detach),
      checkPhone: () => navigation.navigate("PhoneCheck"),
      askSignOut: () => open("signOut"),
      signOut: (options) => driverApp.signOut(options).catch(() => open("signOut", words.notSaved)),
      closeDialog: () => setOpened(null),
      back: navigation.goBack,
    },
  };
};
