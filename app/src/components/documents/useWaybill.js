import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useSelector } from "react-redux";
import { driverApp } from "../../services/phone/index.js";
import { selectWaybills } from "../../store/selectors/index.js";
import { useNotices } from "../banners/useNotices.js";
import { showToast } from "../common/toasts.js";
import { useWords } from "../common/useWords.js";

export const useWaybill = (job, waybill) => {
  const navigation = useNavigation();
  const { documents: words, cannotOpen, retry } = useWords();
  const newest = useSelector((state) => selectWaybills(state, job.id)[0]);
  const notices = useNotices({ jobId: job.id, except: ["waybill"] });
  const [file, setFile] = useState(null);
  const [{ trouble, openElsewhere }, setTrouble] = useState({});
  const isOutOfReach = trouble === "outOfReach";

  useEffect(() => {
    if (isOutOfReach) return;
    const fail = () => setTrouble({ trouble: "outOfReach" });
    driverApp.openWaybill(waybill).then((opened) => (opened ? setFile(opened) : fail()), fail);
  }, [waybill, isOutOfReach]);

  const elsewhere = openElsewhere && {
    label: words.openElsewhere,
    onPress: () => openElsewhere().catch(() => showToast(cannotOpen)),
  };
  const warnings = [
    newest?.version > waybill.version && {
      id: "replaced",
      icon: "history",
      text: words.replacedBy(newest),
      action: {
        label: words.openNewest,
        onPress: () => navigation.replace("Waybill", { jobId: job.id, waybill: newest }),
      },
    },
    trouble === "textMissing" && { id: trouble, text: words.textMissing, action: elsewhere },
  ];

  const failures = {
    failed: {
      icon: "broken-image",
      text: words.cannotShow,
      hint: words.askAgain,
      action: elsewhere,
    },
    outOfReach: {
      icon: "cloud-off",
      text: words.notFetched,
      hint: words.checkSignal,
      action: { label: retry, onPress: () => setTrouble({}) },
    },
  };

  return {
    state: {
      waybill,
      file,
      failure: failures[trouble],
      notices,
      warnings: warnings.filter(Boolean),
    },
    actions: {
      report: (kind, open) => setTrouble({ trouble: kind, openElsewhere: open }),
      back: navigation.goBack,
    },
  };
};
