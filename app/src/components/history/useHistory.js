import { useNavigation } from "@react-navigation/native";
import { useSelector } from "react-redux";
import { driverApp } from "../../services/phone/index.js";
import { useBanners } from "../common/useBanners.js";
import { useNow } from "../common/useNow.js";
import { useReload } from "../common/useReload.js";

export const useHistory = () => {
  const navigation = useNavigation();
  const jobs = useSelector((state) => state.persisted.history);
  const { hasFailed, reload } = useReload(driverApp.loadHistory);
  const banners = useBanners(useNow(10_000));
  return {
    state: { jobs, hasFailed, banners },
    actions: {
      reload,
      open: (job) => navigation.navigate("JobSummary", { job }),
      back: navigation.goBack,
    },
  };
};
