import { pickLanguage } from "@tow/rules";
import { useEffect, useMemo, useState } from "react";
import { takeFromAddress } from "../hashRoute.js";
import { wordsFor } from "./index.js";
import { WordsContext } from "./useWords.js";

const STORED_LANGUAGE = "towing.deskLanguage";

/** The language is the one in the address, else the last one chosen here, else the browser's. */
const WordsProvider = ({ children }) => {
  const [language, setShown] = useState(() => {
    const chosen = [takeFromAddress("lang"), localStorage.getItem(STORED_LANGUAGE)];
    return pickLanguage([...chosen.filter(Boolean), ...navigator.languages]);
  });

  useEffect(() => {
    const onHashChange = () => {
      const given = takeFromAddress("lang");
      if (given) setShown(pickLanguage([given]));
    };
    window.addEventListener("hashchange", onHashChange);
    return () => window.removeEventListener("hashchange", onHashChange);
  }, []);

  const words = useMemo(() => {
    const setLanguage = (chosen) => {
      localStorage.setItem(STORED_LANGUAGE, chosen);
      setShown(chosen);
    };
    return { ...wordsFor(language), setLanguage };
  }, [language]);

  useEffect(() => {
    document.documentElement.lang = words.locale;
  }, [words]);

  return <WordsContext value={words}>{children}</WordsContext>;
};

export default WordsProvider;
