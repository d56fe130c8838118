import Toast from "react-native-toast-message";

/** `about` names the job, since another may be on screen by the time this is read. */
export const showToast = (text, about) => Toast.show({ text1: text, text2: about });
export const hideToast = () => Toast.hide();

/** Why a call did not succeed, from its code. The server's own message is for programmers. */
export const explain = (words, { kind, code, data }, noAnswer = words.noAnswer) =>
  words.refusals[data?.reason] ??
  words.refusals[code] ??
  (kind === "refused" ? words.refused : noAnswer);
