// Letters that sound unlike each other in English and in Spanish, and can spell no word.
const LETTERS = "fhjkmrtwxz";
const DIGITS = "0123456789";

const draw = (alphabet, count) =>
  Array.from(
    crypto.getRandomValues(new Uint32Array(count)),
    (number) => alphabet[number % alphabet.length],
  ).join("");

/** Easy to read out, and typed with no capitals and one change of keyboard. One of 10 billion. */
export const generatePassword = () => draw(LETTERS, 4) + draw(DIGITS, 6);
