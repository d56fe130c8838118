import { LANGUAGES, SHARED_WORDS } from "@tow/rules";
import { useWords } from "../words/useWords.js";

/** A button for each other language, named in that language. */
const LanguageButtons = () => {
  const { language, setLanguage } = useWords();
  return LANGUAGES.filter((other) => other !== language).map((other) => (
    <button key={other} className="quiet" lang={other} onClick={() => setLanguage(other)}>
      {SHARED_WORDS[other].languageName}
    </button>
  ));
};

export default LanguageButtons;
