import en from "./en.js";
import es from "./es.js";

export const MAP_WORDS = { en, es };
