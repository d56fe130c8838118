import { createContext, useContext } from "react";

export const WordsContext = createContext(null);

/** Everything that the desk says, in its language, and `setLanguage`. */
export const useWords = () => useContext(WordsContext);
