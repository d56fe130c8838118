import assert from "node:assert/strict";
import { test } from "node:test";
import { ESLint } from "eslint";
import { ROOT } from "../run.js";

const eslint = new ESLint({ cwd: ROOT });

const isRefused = async (filePath, code) => {
  const [{ messages }] = await eslint.lintText(code, { filePath });
  return messages.some(({ ruleId }) => ruleId.includes("no-restricted"));
};

const expectVerdicts = async (refused, allowed) => {
  for (const example of refused) assert.ok(await isRefused(...example), `allowed: ${example}`);
  for (const example of allowed) assert.ok(!(await isRefused(...example)), `refused: ${example}`);
};

test("imports run one way, on the server and in the app", () =>
  expectVerdicts(
    [
      ["server/fleet/a.js", 'import "../auth/secrets.js";'],
      ["server/fleet/a.js", 'import "../app.js";'],
      ["server/a.js", 'import "../rules/index.js";'],
      ["app/src/store/a.js", 'import "../services/driverApp.js";'],
      ["app/src/services/sync/a.js", 'import "react-native";'],
      ["app/src/services/sync/a.js", 'import "../phone/index.js";'],
      ["app/src/components/home/useA.js", 'import "../../services/sync/index.js";'],
      ["app/src/screens/A.js", 'import "../store/index.js";'],
    ],
    [
      ["server/auth/a.js", 'import "../fleet/roster.js";'],
      ["app/src/components/home/useA.js", 'import "../../store/index.js";'],
    ],
  ));

test("what the phone's engine lacks is refused in code that runs on it", () =>
  expectVerdicts(
    [
      ["rules/a.js", "[].toSorted();"],
      ["app/src/words/a.js", 'new Intl.PluralRules("es");'],
    ],
    [
      ["server/a.js", "[].toSorted();"],
      ["app/src/words/a.js", 'new Intl.DateTimeFormat("es");'],
    ],
  ));

test("text written inline in a screen is refused", () => {
  const inScreen = (jsx) => ["app/src/screens/A.js", `export default (a) => ${jsx};`];
  return expectVerdicts(
    [
      "<p>Accept</p>",
      '<p aria-label="Accept" />',
      '<p>{a ? "Yes" : a.no}</p>',
      "<p title={`Job ${a}`} />",
    ].map(inScreen),
    ['<p role="alert">{a === "on" ? a.yes : `${a} · ${a}`}</p>'].map(inScreen),
  );
});
