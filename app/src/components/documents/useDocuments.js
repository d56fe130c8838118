import { useNavigation } from "@react-navigation/native";
import { shallowEqual, useSelector } from "react-redux";
import { driverApp } from "../../services/phone/index.js";
import { selectDownload, selectWaybills } from "../../store/selectors/index.js";
import { useNotices } from "../banners/useNotices.js";
import { useOfflineBanner } from "../banners/useOfflineBanner.js";
import { useNow } from "../common/useNow.js";

export const useDocuments = (job) => {
  const navigation = useNavigation();
  const waybills = useSelector((state) => selectWaybills(state, job.id));
  const downloads = useSelector(
    (state) => waybills.map(({ id }) => selectDownload(state, id)),
    shallowEqual,
  );

  const open = async (waybill) => {
    const isSaved = waybill.localPath || (await driverApp.downloadWaybill(waybill));
    if (isSaved && navigation.isFocused())
      navigation.navigate("Waybill", { jobId: job.id, waybill });
  };

  return {
    state: {
      notices: useNotices({ jobId: job.id, except: ["waybill"] }),
      banners: [useOfflineBanner(useNow(10_000))].filter(Boolean),
      rows: waybills.map((waybill, index) => ({
        waybill,
        isReplaced: index > 0,
        progress: waybill.localPath ? "saved" : (downloads[index]?.state ?? "absent"),
        share: downloads[index]?.share,
      })),
    },
    actions: { open, retry: driverApp.downloadWaybill, back: navigation.goBack },
  };
};
