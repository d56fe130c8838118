import assert from "node:assert/strict";
import { test } from "node:test";
import { telUrl } from "../index.js";

test("a number is dialled however it was written", () => {
  const dialled = {
    "+52 (55) 1234-5678": "tel:+525512345678",
    "(+52) 55.1234.5678": "tel:+525512345678",
    "Tel. 555 0100 ext. 12": "tel:5550100,12",
    "555 0100 x12": "tel:5550100,12",
    "555 0100 / 555 0199": "tel:5550100",
    "555 0100 o 555 0199": "tel:5550100",
  };
  assert.deepEqual(Object.keys(dialled).map(telUrl), Object.values(dialled));
});
