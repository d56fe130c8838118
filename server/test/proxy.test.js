import assert from "node:assert/strict";
import { after, test } from "node:test";
import { outcomeOf, times } from "./checks.js";
import { clientFor } from "../../testing/client.js";
import { serve, towing } from "../../testing/command.js";
import { scratchStore } from "../../testing/stores.js";

const store = await scratchStore();
after(store.remove);

/** Ten wrong guesses through `forwardedFor(n)`. Resolves to a way to make one more, and the log. */
const spendGuesses = async (t, { args = [], env, forwardedFor }) => {
  const { url, stop } = await serve([...store.args, ...args], env);
  t.after(() => stop());
  const credentials = { username: t.name, password: "wrong" };
  const guessFrom = async (address) =>
    outcomeOf(
      await clientFor(url).send("POST", "/auth/login", credentials, { "x-forwarded-for": address }),
    );
  await Promise.all(times(10, (n) => guessFrom(forwardedFor(n))));
  const log = () => stop().then(({ stdout }) => stdout);
  return { guessFrom, log };
};

for (const value of [undefined, "false", "0", ""]) {
  test(`forwarded addresses do not count with TOWING_TRUST_PROXY=${value}`, async (t) => {
    const env = { TOWING_TRUST_PROXY: value };
    const { guessFrom, log } = await spendGuesses(t, {
      env,
      forwardedFor: (n) => `203.0.113.${n}`,
    });
    assert.equal(await guessFrom("203.0.113.99"), "429 too_many_attempts");
    assert.match(await log(), /"level":40.*throttled. Without --trust-proxy/);
  });
}

for (const setting of [{ args: ["--trust-proxy"] }, { env: { TOWING_TRUST_PROXY: "true" } }]) {
  test(`with ${JSON.stringify(setting)} only the address that the proxy added counts`, async (t) => {
    const forwardedFor = (n) => `203.0.113.${n}, 198.51.100.7`;
    const { guessFrom, log } = await spendGuesses(t, { ...setting, forwardedFor });
    assert.equal(await guessFrom(forwardedFor(99)), "429 too_many_attempts");
    assert.equal(await guessFrom("198.51.100.7, 198.51.100.8"), "401 invalid_credentials");
    assert.doesNotMatch(await log(), /--trust-proxy/);
  });
}

test("a value that is neither true nor false stops the start", async () => {
  const { code, stderr } = await towing(["serve", ...store.args], { TOWING_TRUST_PROXY: "maybe" });
  assert.equal(code, 1);
  assert.match(stderr, /TOWING_TRUST_PROXY.*Give true or false/);
});
