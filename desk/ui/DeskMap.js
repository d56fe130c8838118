import { useWords } from "../words/useWords.js";
import MapBox from "./MapBox.js";

/** The map in the desk's language. */
const DeskMap = (props) => {
  const words = useWords();
  return <MapBox language={words.language} blankNote={words.desk.noMap} {...props} />;
};

export default DeskMap;
