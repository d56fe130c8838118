import en from "./en.js";
import es from "./es.js";

export const SHARE_WORDS = { en, es };
