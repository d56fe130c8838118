import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useSelector } from "react-redux";
import { driverApp } from "../../services/phone/index.js";
import { selectActiveJob, selectNotices, selectOffers } from "../../store/selectors/index.js";
import { useWords } from "../common/useWords.js";

const ICONS = { comment: "chat", waybill: "description", changed: "edit" };
const SCREENS = { comment: "Comments", waybill: "Documents" };

/**
 * What dispatch has said, newest first, as props for `Notices`. A job's screen passes its `jobId`,
 * and gets no other job's but the active one's. `except` lists the codes that it does not want.
 */
export const useNotices = ({ jobId, except = [] } = {}) => {
  const navigation = useNavigation();
  const words = useWords();
  const isFocused = useIsFocused();
  const notices = useSelector(selectNotices);
  const offers = useSelector(selectOffers);
  const activeJobId = useSelector((state) => selectActiveJob(state)?.id);
  if (!isFocused) return [];

  const ofOffer = (offer) => ({
    id: offer.id,
    icon: "notifications-active",
    title: words.alerts.offer(offer),
    action: {
      label: words.warnings.open,
      onPress: () => navigation.navigate("JobOffer", { offer }),
    },
  });

  const ofNotice = (notice) => {
    const screen = notice.jobId === activeJobId && SCREENS[notice.code];
    const open = () => navigation.navigate(screen, undefined, { pop: true });
    return {
      id: notice.id,
      code: notice.code,
      jobId: notice.jobId,
      icon: ICONS[notice.code] ?? "campaign",
      text: words.notice(notice),
      action: screen && { label: words.warnings.open, onPress: open },
      onDismiss: screen !== "Comments" && (() => driverApp.dismissNotice(notice.id)),
    };
  };

  const belongsHere = (notice) =>
    !jobId || !notice.jobId || [jobId, activeJobId].includes(notice.jobId);
  return [
    ...(except.includes("offer") ? [] : offers.map(ofOffer).reverse()),
    ...notices.filter((it) => belongsHere(it) && !except.includes(it.code)).map(ofNotice),
  ];
};
