import { LIMITS } from "./limits.js";
import { isBlank } from "./text.js";

export const CANCEL_REQUEST_PREFIX = "[CANCEL REQUEST]";
export const SYSTEM_PREFIX = "[SYSTEM]";

/** How many more characters fit, counted in code points after trimming. Negative when over. */
export const charactersLeft = (text) => LIMITS.messageCharacters - [...text.trim()].length;

export const isSendable = (text) => !isBlank(text) && charactersLeft(text) >= 0;

export const cancelRequestBody = (reason) => `${CANCEL_REQUEST_PREFIX} ${reason.trim()}`;

export const isCancelRequest = ({ authorType, body }) =>
  authorType === "driver" && body.startsWith(CANCEL_REQUEST_PREFIX);
