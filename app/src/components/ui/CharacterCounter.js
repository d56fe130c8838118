import { useWords } from "../common/useWords.js";
import StatusText from "./StatusText.js";

const SHOWN_FROM = 50;

/** How many characters are `left`, once the limit is near. */
const CharacterCounter = ({ left }) => {
  const words = useWords();
  if (left > SHOWN_FROM) return null;
  return <StatusText icon="notes" isError={left < 0} text={words.charactersLeft(left)} />;
};

export default CharacterCounter;
