import { createContext, useContext } from "react";

export const WordsContext = createContext(null);

/** The words of the phone's language, with `timeOf(time)` and `dayAndTime(time)`. */
export const useWords = () => useContext(WordsContext);
