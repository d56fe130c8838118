import Toast from "react-native-toast-message";
import { WORDS } from "../../words.js";

export const showToast = (text) => Toast.show({ text1: text });

/** Why a call did not succeed, in the driver's words. */
export const explain = ({ code }) => WORDS.refusals[code] ?? WORDS.noAnswer;
