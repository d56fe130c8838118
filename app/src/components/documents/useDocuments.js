import { useNavigation } from "@react-navigation/native";
import { useSelector } from "react-redux";
import { driverApp } from "../../services/phone/index.js";
import { selectWaybills } from "../../store/selectors/index.js";
import { useBanners } from "../common/useBanners.js";
import { useNow } from "../common/useNow.js";

export const useDocuments = (job) => {
  const navigation = useNavigation();
  const waybills = useSelector((state) => selectWaybills(state, job.id));
  const downloads = useSelector((state) => state.live.downloads);
  const banners = useBanners(useNow(10_000));

  const open = async (waybill) => {
    const isSaved = waybill.localPath || (await driverApp.downloadWaybill(waybill));
    if (isSaved && navigation.isFocused())
      navigation.navigate("Waybill", { waybillId: waybill.id });
  };

  return {
    state: {
      banners,
      rows: waybills.map((waybill, index) => ({
        waybill,
        isReplaced: index > 0,
        progress: waybill.localPath ? "saved" : (downloads[waybill.id] ?? "absent"),
      })),
    },
    actions: {
      open,
      retry: (waybill) => driverApp.downloadWaybill(waybill),
      back: navigation.goBack,
    },
  };
};
