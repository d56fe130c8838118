import en from "./en.js";
import es from "./es.js";

export const DEMO_WORDS = { en, es };
