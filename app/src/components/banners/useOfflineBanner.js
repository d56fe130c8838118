import { useSelector } from "react-redux";
import { selectIsOffline, selectStuckCount, selectUnsent } from "../../store/selectors/index.js";
import { useWords } from "../common/useWords.js";

/** What has not reached dispatch: with no link, or with a server that answers and does not take it. */
export const useOfflineBanner = (now) => {
  const { offline: words, timeOf } = useWords();
  const isOffline = useSelector(selectIsOffline);
  const stuck = useSelector((state) => selectStuckCount(state, now));
  const syncedAt = useSelector((state) => state.persisted.clock.syncedAt);
  const { steps, comments, points } = useSelector(selectUnsent);

  if (!isOffline) {
    return (
      stuck > 0 && { id: "stuck", tone: "quiet", icon: "cloud-upload", title: words.waiting(stuck) }
    );
  }
  const facts = [
    words.lastSync(syncedAt && timeOf(syncedAt)),
    steps + comments > 0 && words.waiting(steps + comments),
    points > 0 && words.points(points),
  ];
  const text = facts.filter(Boolean).join(" · ");
  return { id: "offline", tone: "quiet", icon: "cloud-off", title: words.title, text };
};
