import { createTimeFormat } from "@tow/rules";
import { useEffect, useMemo } from "react";
import { Platform } from "react-native";
import { useSelector } from "react-redux";
import { driverApp } from "../../services/phone/index.js";
import { selectHour12, selectLanguage } from "../../store/selectors/index.js";
import { wordsFor } from "../../words/index.js";
import { WordsContext } from "./useWords.js";

const WordsProvider = ({ children }) => {
  const language = useSelector(selectLanguage);
  const hour12 = useSelector(selectHour12);

  const words = useMemo(() => {
    const { recent, dayAndTime } = createTimeFormat({ language, hour12 });
    return { ...wordsFor(language), dayAndTime, timeOf: (time) => recent(time, driverApp.now()) };
  }, [language, hour12]);

  useEffect(() => {
    if (Platform.OS !== "web") return;
    document.documentElement.lang = words.language;
    document.title = words.phone.appName;
  }, [words]);

  return <WordsContext value={words}>{children}</WordsContext>;
};

export default WordsProvider;
