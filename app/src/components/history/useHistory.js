import { useNavigation } from "@react-navigation/native";
import { useSelector } from "react-redux";
import { driverApp } from "../../services/phone/index.js";
import { selectHistory } from "../../store/selectors/index.js";
import { useNotices } from "../banners/useNotices.js";
import { useOfflineBanner } from "../banners/useOfflineBanner.js";
import { useNow } from "../common/useNow.js";
import { useReload } from "../common/useReload.js";

export const useHistory = () => {
  const navigation = useNavigation();
  const { hasFailed, reload } = useReload(driverApp.loadHistory);
  return {
    state: {
      jobs: useSelector(selectHistory),
      hasFailed,
      notices: useNotices(),
      banners: [useOfflineBanner(useNow(10_000))].filter(Boolean),
    },
    actions: {
      reload,
      open: (job) => navigation.navigate("JobSummary", { job }),
      back: navigation.goBack,
    },
  };
};
