// Spaces, controls, and the characters that draw nothing: joiners, direction marks, fillers.
const INVISIBLE = /^[\s\p{Cc}\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]*$/u;

export const isBlank = (text) => INVISIBLE.test(text);

/** Text as a search compares it: lower case, with no accents. */
export const foldText = (text) => text.normalize("NFKD").replace(/\p{M}/gu, "").toLowerCase();
