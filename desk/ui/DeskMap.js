import { api } from "../store/api.js";
import { useWords } from "../words/useWords.js";
import MapBox from "./MapBox.js";

/** The map in the desk's language. It starts again when the server comes back with another map. */
const DeskMap = (props) => {
  const words = useWords();
  const { data: imported } = api.useMapQuery();
  return (
    <MapBox
      key={JSON.stringify(imported)}
      language={words.language}
      blankNote={words.desk.noMap}
      {...props}
    />
  );
};

export default DeskMap;
