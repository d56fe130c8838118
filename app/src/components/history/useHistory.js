import { useNavigation } from "@react-navigation/native";
import { useSelector } from "react-redux";
import { driverApp } from "../../services/phone/index.js";
import { selectHistory } from "../../store/selectors/index.js";
import { useNotices } from "../banners/useNotices.js";
import { useOfflineBanner } from "../banners/useOfflineBanner.js";
import { useNow } from "../common/useNow.js";
import { useReload } from "../common/useReload.js";
import { useWords } from "../common/useWords.js";

export const useHistory = () => {
  const navigation = useNavigation();
  const { hasFailed, reload } = useReload(driverApp.loadHistory);
  const words = useWords();
  const jobs = useSelector(selectHistory);
  const unsent = useOfflineBanner(useNow(10_000));
  const partial = {
    id: "partial",
    tone: "quiet",
    icon: "history",
    text: words.history.partial,
    // With no link it reloads by itself, once there is one.
    action: unsent?.id !== "offline" && { label: words.retry, onPress: reload },
  };
  return {
    state: {
      jobs,
      hasFailed,
      notices: useNotices(),
      banners: [unsent, hasFailed && jobs && partial].filter(Boolean),
    },
    actions: {
      reload,
      open: (job) => navigation.navigate("JobSummary", { jobId: job.id }),
      back: navigation.goBack,
    },
  };
};
