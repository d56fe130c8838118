import { useIsFocused, useNavigation } from "@react-navigation/native";
import { STOP_FIELDS } from "@tow/rules";
import { useSelector } from "react-redux";
import { driverApp } from "../../services/phone/index.js";
import {
  selectActiveJob,
  selectHour12,
  selectJobs,
  selectNotices,
  selectOffers,
  selectReminder,
} from "../../store/selectors/index.js";
import { useWords } from "../common/useWords.js";

const ICONS = { comment: "chat", waybill: "description", changed: "edit", missedChange: "edit" };
const SCREENS = {
  comment: "Comments",
  waybill: "Documents",
  cancelled: "JobSummary",
  handedOver: "JobSummary",
  missedChange: "JobSummary",
};

const staysInView = ({ code, detail }) =>
  code === "missedChange" || (code === "changed" && detail in STOP_FIELDS);

/**
 * Ringing offers, a reminder and what dispatch has said, newest first, as props for `Notices`. A
 * job's screen passes its `jobId`, and gets at most a line about any job but that and the active one.
 * `except` lists the codes that the screen shows in its own way.
 */
export const useNotices = ({ jobId, except = [] } = {}) => {
  const navigation = useNavigation();
  const words = useWords();
  const isFocused = useIsFocused();
  const notices = useSelector(selectNotices);
  const offers = useSelector(selectOffers);
  const reminder = useSelector(selectReminder);
  const jobs = useSelector(selectJobs);
  const activeJob = useSelector(selectActiveJob);
  const hour12 = useSelector(selectHour12);
  if (!isFocused) return [];

  const opener = (screen, params) => ({
    label: words.warnings.open,
    onPress: () => navigation.navigate(screen, params, { pop: true }),
  });

  const ofOffer = (offer) => ({
    id: offer.id,
    code: "offer",
    jobId: offer.id,
    staysInView: true,
    icon: "notifications-active",
    title: words.alerts.offer(offer),
    action: opener("JobOffer", { offer }),
  });

  const ofReminder = () => ({
    id: reminder.key,
    code: "reminder",
    jobId: activeJob.id,
    staysInView: true,
    icon: "notifications-active",
    title: words.job.reminder(reminder),
    text: jobId !== activeJob.id && words.jobNamed(activeJob),
    action: opener("ActiveJob"),
  });

  const actionOf = ({ code, jobId: id }) => {
    if (code === "jobLost") return opener("LostJob", { jobId: id });
    const [screen, job] = [SCREENS[code], jobs.find((it) => it.id === id)];
    const isNoUse = screen === "JobSummary" && [jobId, activeJob?.id].includes(id);
    return screen && job && job.status !== "offered" && !isNoUse && opener(screen, { jobId: id });
  };

  const ofNotice = (notice) => ({
    id: notice.id,
    code: notice.code,
    jobId: notice.jobId,
    staysInView: staysInView(notice),
    icon: ICONS[notice.code] ?? "campaign",
    text: words.notice(notice, hour12),
    action: actionOf(notice),
    onDismiss:
      (notice.code !== "comment" || notice.jobId !== activeJob?.id) &&
      (() => driverApp.dismissNotice(notice.id)),
  });

  // Its text is left out, since "leave it at the yard" would be read as being about this job.
  const ofOtherJob = (notice) => ({
    ...ofNotice(notice),
    text: words.warnings.otherJob[notice.code](notice),
    staysInView: false,
    // Only a lost job can be found again without its notice.
    ...(notice.code !== "jobLost" && { onDismiss: null }),
  });

  const belongsHere = (notice) =>
    !jobId || !notice.jobId || [jobId, activeJob?.id].includes(notice.jobId);
  const hasLine = (notice) =>
    notice.code in words.warnings.otherJob &&
    notice === notices.find((it) => it.code === notice.code && it.jobId === notice.jobId);
  return [
    ...offers.map(ofOffer).reverse(),
    ...(reminder ? [ofReminder()] : []),
    ...notices
      .filter((it) => belongsHere(it) || hasLine(it))
      .map((it) => (belongsHere(it) ? ofNotice(it) : ofOtherJob(it))),
  ].filter((it) => !except.includes(it.code) || (jobId && it.jobId !== jobId));
};
