import { randomUUID } from "node:crypto";
import AxeBuilder from "@axe-core/playwright";
import { expect, test as base } from "./fixtures.js";
import { importTown, inTown } from "./town.js";

export const MARKUP = `<img src=x onerror="throw 1"><b>bold</b>`;

export const NEW_JOB = {
  Reference: "TOW-77",
  "Pickup address": "12 Harbour Street",
  "Pickup coordinates": "19,4326; -99,1332",
  "Drop-off address": "Northgate Garage",
  "Drop-off coordinates": "19.45° N, 99.11° W",
  Vehicle: "Grey Versa",
};

const deskOn = (page, dispatch) => {
  const button = (name, within = page) => within.getByRole("button", { name, exact: true });
  const dialog = page.getByRole("dialog");
  const region = (name) => page.getByRole("region", { name });
  return {
    button,
    dialog,
    region,
    job: page.getByRole("article"),
    card: (list, job) => region(list).getByRole("link", { name: job.reference }),
    row: (text) => page.getByRole("listitem").filter({ hasText: text }),
    /** Resolves once the socket is connected, so that what follows arrives live. */
    open: async (job, key = dispatch.dispatchKey) => {
      const connected = page
        .waitForEvent("websocket")
        .then((socket) =>
          socket.waitForEvent("framereceived", ({ payload }) => payload.startsWith("40")),
        );
      await page.goto(`/desk/#key=${key}${job ? `&job=${job.id}` : ""}`);
      await connected;
      await expect(page.getByRole("search", { includeHidden: true })).toBeAttached();
    },
    /** Answers the question that the desk asks, and resolves to its text. */
    answer: async (choice) => {
      const question = page.getByRole("alertdialog");
      const text = await question.getByRole("paragraph").textContent();
      await button(choice, question).click();
      await expect(question).toHaveCount(0);
      return text;
    },
    fill: async (fields) => {
      for (const [label, text] of Object.entries(fields)) {
        await dialog.getByLabel(label, { exact: true }).fill(text);
      }
    },
    submit: async (name) => {
      await button(name, dialog).click();
      await expect(dialog).toHaveCount(0);
    },
    /** Presses a button, and expects its form to stay with this refusal. */
    expectRefusal: async (name, text, within = dialog) => {
      await button(name, within).click();
      await expect(within.getByRole("alert")).toContainText(text);
    },
    /** Presses a button. The server acts on the call to `url`, and its answer is lost. */
    async loseAnswer(name, url, within) {
      await page.route(url, (route) => route.fetch().then(() => route.abort()), { times: 1 });
      await this.expectRefusal(name, "No answer", within);
    },
  };
};

const LONG_SESSIONS = { accessSeconds: 7 * 86_400 };

/** These tests move the server's clock, so the option gives them one of their own. */
export const test = base.extend({
  serverOptions: [LONG_SESSIONS, { scope: "worker" }],
  viewport: { width: 800, height: 650 },
  desk: ({ page, dispatch }, provide) => provide(deskOn(page, dispatch)),
  /** What a driver's phone sends, stamped with the server's time. */
  phone: ({ server }, provide) => {
    const stamp = (agoMs = 0) => new Date(server.now() - agoMs).toISOString();
    return provide({
      stamp,
      say: (driver, job, body, fields) => {
        const comment = { id: randomUUID(), body, sentAt: stamp(), ...fields };
        return driver.post(`/jobs/${job.id}/comments`, comment);
      },
      locate: (driver, job, agoMs, { lat, lng } = { lat: 19.44, lng: -99.14 }) => {
        const fix = { lat, lng, accuracyM: 5, recordedAt: stamp(agoMs) };
        return driver.post("/locations/batch", {
          points: [{ id: randomUUID(), jobId: job?.id, ...fix }],
        });
      },
    });
  },
});

/** As `test`, on a server with the demo's town for a map. */
export const townTest = test.extend({
  serverOptions: [{ ...LONG_SESSIONS, prepare: importTown }, { scope: "worker" }],
  dispatch: ({ dispatch }, provide) => provide(inTown(dispatch)),
});

/** Opens the customer's page. */
export const openLink = async (page, dispatch, job, ending = "") => {
  await page.clock.install();
  await page.goto((await dispatch.post(`/dispatch/jobs/${job.id}/share`)).path + ending);
};

/** Skips the waits between polls until the customer's page says `text`. */
export const expectWords = (page, text) =>
  expect(async () => {
    await page.clock.fastForward(5000);
    await expect(page.getByRole("main")).toContainText(text, { timeout: 700 });
  }).toPass({ timeout: 15_000 });

/** No accessibility fault by day or night, and nothing wider than the screen. */
export const expectAccessible = async (page) => {
  for (const colorScheme of ["light", "dark"]) {
    await page.emulateMedia({ colorScheme });
    // The page has no frames, so the check needs no page of its own. Night changes only colours.
    const axe = new AxeBuilder({ page }).setLegacyMode();
    if (colorScheme === "dark") axe.withRules(["color-contrast", "link-in-text-block"]);
    const { violations } = await axe.analyze();
    expect(violations.map(({ id, nodes }) => [id, nodes.map(({ html }) => html)])).toEqual([]);
  }
  const overflowing = await page
    .locator("html, main, .scrolls, .pane, dialog")
    .evaluateAll((boxes) => boxes.filter((box) => box.scrollWidth > box.clientWidth).length);
  expect(overflowing).toBe(0);
};

export { expect };
