import Toast from "react-native-toast-message";

export const showToast = (text) => Toast.show({ text1: text });
export const hideToast = () => Toast.hide();

/** Why a call did not succeed, from its code. The server's own message is for programmers. */
export const explain = (words, { kind, code }) =>
  words.refusals[code] ?? (kind === "refused" ? words.refused : words.noAnswer);
