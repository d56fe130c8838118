import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { phoneNumbersIn } from "../phoneNumbers.js";

const dialled = (text, country) => phoneNumbersIn(text, country).map(({ url }) => url.slice(4));

test("a number is dialled however it was written", () => {
  for (const text of [
    "33/1234/5678",
    "33\u20111234\u20115678",
    "\u202a+52 33 1234\u00a05678\u202c",
    "Tel 1: 33 1234 5678",
    "cel3312345678",
    "33 1234 5678 (24 hrs)",
    "33 1234 5678 24 hrs",
    "(33) 12-34-56-78, de 9 a 18",
    "(+52) 33.1234.5678",
    "523312345678",
    "044 33 1234 5678",
    "045 (33) 1234 5678",
    "01 33 1234 5678",
    "+52 1 33 1234 5678",
    "5213312345678",
  ]) {
    const expected = [{ label: "33 1234 5678", url: "tel:+523312345678" }];
    assert.deepEqual(phoneNumbersIn(text, "MX"), expected, text);
  }
});

test("two numbers stay two, whatever is between them", () => {
  for (const between of [" - ", "-", " ", "/", " / ", ", ", "; ", " o ", "\n", " Tel 2: "]) {
    for (const pair of ["3312345678|3387654321", "33 1234 5678|044 33 8765 4321"]) {
      const text = pair.replace("|", between);
      assert.deepEqual(dialled(text, "MX"), ["+523312345678", "+523387654321"], text);
    }
  }
});

test("the company's country decides a national number, and not an international one", () => {
  assert.deepEqual(dialled("1 (604) 555-0100", "CA"), ["+16045550100"]);
  assert.deepEqual(dialled("020 7946 0018", "GB"), ["+442079460018"]);
  assert.deepEqual(phoneNumbersIn("+44 (0)20 7946 0018", "MX"), [
    { label: "+44 20 7946 0018", url: "tel:+442079460018" },
  ]);
});

test("an extension follows a pause", () => {
  for (const ending of [" ext. 12", " x12", ", extensión 12", " #12", ",12"]) {
    assert.deepEqual(dialled(`33 1234 5678${ending}`, "MX"), ["+523312345678,12"], ending);
  }
});

test("with no country, or one that it does not fit, a number is dialled as written", () => {
  assert.deepEqual(dialled("Tel 1: 33/1234/5678 (24 hrs)", null), ["3312345678"]);
  assert.deepEqual(dialled("+52 1 33 1234 5678", null), ["+523312345678"]);
  assert.deepEqual(dialled("3312345678 - 3387654321", null), ["3312345678", "3387654321"]);
  assert.deepEqual(dialled("555 0100 / 555 0199 ext. 12", "MX"), ["5550100", "5550199,12"]);
  assert.deepEqual(dialled("911", "MX"), ["911"]);
  assert.deepEqual(dialled("ask at gate 4", "MX"), []);
});

test("any text gives the dialler nothing but digits", () => {
  const piece = fc.oneof(fc.constantFrom(..."+ ( ) - / , x 33 1234 044".split(" ")), fc.string());
  const property = fc.property(fc.array(piece), (pieces) => {
    for (const each of dialled(pieces.join(" "), "MX")) assert.match(each, /^\+?\d+(,\d+)?$/);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
