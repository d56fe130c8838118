import fs from "node:fs";
import { expect, test } from "./phone.js";
import { YARD } from "./town.js";

const FILES = new URL("../app/src/services/phone/files.web.js", import.meta.url);

test("the web app can be installed to the home screen", async ({ page, context }) => {
  await page.goto("/app/");
  const browser = await context.newCDPSession(page);
  const { errors, manifest } = await browser.send("Page.getAppManifest");
  expect([errors, manifest.startUrl]).toEqual([[], page.url()]);
  const { installabilityErrors } = await browser.send("Page.getInstallabilityErrors");
  // Every test's window is a private one, which installs nothing.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== "in-incognito")).toEqual([]);
});

test("the browser keeps a download's pieces over a reload, and joins them in order", async ({
  page,
}) => {
  await page.route("/files.js", (route) =>
    route.fulfill({ contentType: "text/javascript", body: fs.readFileSync(FILES) }),
  );
  const append = (numbers) =>
    page.evaluate(async (bytes) => {
      const { files } = await import("/files.js");
      for (const byte of bytes) await files.append("a.pdf", Uint8Array.of(byte));
      return [await files.partSize("a.pdf"), await files.list(), await files.open("a.pdf")];
    }, numbers);

  await page.goto("/desk/");
  expect(await append([1, 2, 3, 4, 5, 6, 7, 8, 9])).toEqual([9, ["a.pdf.part"], null]);
  await page.reload();
  expect(await append([10, 11])).toEqual([11, ["a.pdf.part"], null]);
  const finished = await page.evaluate(async () => {
    const { files } = await import("/files.js");
    await files.finish("a.pdf");
    const bytes = await (await files.open("a.pdf")).arrayBuffer();
    return [[...new Uint8Array(bytes)], await files.list()];
  });
  expect(finished).toEqual([[1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11], ["a.pdf"]]);
});

test("an offer's sound loops until it is answered, and then the screen is kept on", async ({
  page,
  phone,
  dispatch,
}) => {
  await phone.watchSound();
  await page.addInitScript(() => {
    // A browser with no screen has none to keep on.
    navigator.wakeLock.request = async (type) => void (window.keptOn = type);
  });
  const heard = () =>
    page.evaluate(() => {
      const { loop, paused, currentTime } = window.sound ?? {};
      return { loop, isPlaying: !paused && currentTime > 0, keptOn: window.keptOn ?? null };
    });

  const job = await dispatch.offer(await phone.startShift(dispatch));
  await expect.poll(heard).toEqual({ loop: true, isPlaying: true, keptOn: null });
  await phone.acceptOffer(job);
  await expect.poll(heard).toEqual({ loop: true, isPlaying: false, keptOn: "screen" });
});

test("Phone check shows the phone's state, plays the sound, and shares a log that outlives a restart", async ({
  phone,
  dispatch,
  page,
}) => {
  await phone.watchSound();
  const { job } = await phone.startJob(dispatch);
  await page.evaluate(() => {
    window.dispatchEvent(new ErrorEvent("error", { error: new RangeError("Planted") }));
  });
  await phone.advance("En route");
  await page.reload();
  await phone.tap("Back");
  await phone.tap("Settings");
  await phone.tap("Phone check");
  const check = (name) => page.getByRole("listitem").filter({ hasText: new RegExp(`^${name}`) });
  await expect(check("Location")).toContainText("Allowed");
  await expect(check("Notifications")).toContainText("Not allowed");
  await expect(check("Live connection")).toContainText("Connected");
  for (const name of ["Last position", "Last upload"])
    await expect(check(name)).toContainText(/\d:\d\d/);
  await phone.tap("Try the offer sound");
  await expect.poll(() => page.evaluate(() => window.sound?.src)).toContain("offer");

  await phone.loseSignal();
  await phone.moveTo({ lat: YARD.lat + 0.001, lng: YARD.lng });
  await expect(check("Live connection")).toContainText("Not connected");
  await expect(check("Waiting to send")).toContainText("location point");
  const [download] = await Promise.all([page.waitForEvent("download"), phone.tap("Share the log")]);
  const log = fs.readFileSync(await download.path(), "utf8");
  expect(log).toMatch(/^Version \d.*RangeError/s);
  for (const secret of [job.pickupAddress, YARD.lat.toFixed(2)]) expect(log).not.toContain(secret);
});
