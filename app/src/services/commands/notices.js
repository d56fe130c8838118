import { noticeDismissed } from "../../store/persisted/notices.js";

export const dismissNotice = ({ store }, id) => store.commitBestEffort(noticeDismissed(id));
