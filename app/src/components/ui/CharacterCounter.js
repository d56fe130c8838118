import { WORDS } from "../../words.js";
import StatusText from "./StatusText.js";

const SHOWN_FROM = 50;

/** How many characters are `left`, once the limit is near. */
const CharacterCounter = ({ left }) =>
  left <= SHOWN_FROM && (
    <StatusText icon="notes" isError={left < 0} text={WORDS.charactersLeft(left)} />
  );

export default CharacterCounter;
