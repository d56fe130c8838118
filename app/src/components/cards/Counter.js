import { WORDS } from "../../words.js";
import Remark from "./Remark.js";

const SHOWN_FROM = 50;

/** How many characters are `left`, once the limit is near. */
const Counter = ({ left }) =>
  left <= SHOWN_FROM && (
    <Remark icon="notes" isError={left < 0} text={WORDS.charactersLeft(left)} />
  );

export default Counter;
