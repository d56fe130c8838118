import fs from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { pathToFileURL } from "node:url";
import { expect, test } from "@playwright/test";
import { PDFDocument, PDFString } from "pdf-lib";
import buildViewer from "../app/viewer/build.js";
import { absentFontPdf, barsPng, scannedPdf, textPdf } from "./documents.js";

const PDF = "application/pdf";
const BARS = ["white", "black", "white", "black"];

let folder;
test.beforeAll(async () => {
  folder = await fs.mkdtemp(path.join(os.tmpdir(), "towing-viewer-"));
  await buildViewer(folder);
});
test.afterAll(() => fs.rm(folder, { recursive: true }));
test.use({ viewport: { width: 390, height: 760 }, hasTouch: true, offline: true });

/** Plays Android's WebView: opens the page from a file and sends it the waybill in parts. */
const show = async (page, bytes, mimeType) => {
  await page.addInitScript(() => {
    window.told = [];
    window.ReactNativeWebView = { postMessage: (message) => window.told.push(message) };
  });
  await page.goto(pathToFileURL(path.join(folder, "viewer.html")).href);
  await page.waitForFunction(() => window.told[0] === "ready");
  const parts = bytes.toString("base64").match(/.{1,400}/g);
  await page.evaluate(
    (messages) =>
      messages.forEach((data) => document.dispatchEvent(new MessageEvent("message", { data }))),
    [...parts.map((part) => ({ part })), { mimeType }].map((message) => JSON.stringify(message)),
  );
  return (await page.waitForFunction(() => window.told[1])).jsonValue();
};

const sheet = (page, name) => page.getByRole("img", { name, exact: true });

const barsOn = (page) =>
  page.locator("canvas").evaluate((canvas) =>
    [1, 3, 5, 7].map((eighth) => {
      const x = (canvas.width * eighth) / 8;
      const [red] = canvas.getContext("2d").getImageData(x, canvas.height / 2, 1, 1).data;
      return red > 127 ? "white" : "black";
    }),
  );

const inkOn = (drawn) =>
  drawn.locator("canvas").evaluate((canvas) => {
    const { data } = canvas.getContext("2d").getImageData(0, 0, canvas.width, canvas.height);
    return data.filter((value) => value < 64).length / 3;
  });

test("a 300-page file draws only the pages near the view", async ({ page }) => {
  expect(await show(page, await textPdf({ pages: 300 }), PDF)).toBe("shown");
  expect(await inkOn(sheet(page, "Page 1 of 300"))).toBeGreaterThan(500);

  await sheet(page, "Page 300 of 300").scrollIntoViewIfNeeded();
  expect(await inkOn(sheet(page, "Page 300 of 300"))).toBeGreaterThan(500);
  await expect(page.getByRole("status")).toHaveText("Page 300 of 300");
  await expect(sheet(page, "Page 1 of 300").locator("canvas")).toHaveCount(0);
  expect(await page.locator("canvas").count()).toBeLessThan(6);
});

for (const coding of ["CCITT", "JBIG2"]) {
  test(`a ${coding} scan shows its picture`, async ({ page }) => {
    expect(await show(page, await scannedPdf(coding), PDF)).toBe("shown");
    expect(await barsOn(page)).toEqual(BARS);
  });
}

test("PNG and JPEG waybills show", async ({ page }) => {
  expect(await show(page, barsPng(), "image/png")).toBe("shown");
  expect(await barsOn(page)).toEqual(BARS);

  const jpeg = await page.locator("canvas").screenshot({ type: "jpeg" });
  expect(await show(page, jpeg, "image/jpeg")).toBe("shown");
  expect(await barsOn(page)).toEqual(BARS);
});

test("text that cannot be drawn is reported, and text in a look-alike font is not", async ({
  page,
}) => {
  expect(await show(page, await absentFontPdf("STSong by Unicode"), PDF)).toBe("textMissing");
  expect(await show(page, await absentFontPdf("STSong by glyph"), PDF)).toBe("textMissing");
  expect(await show(page, await absentFontPdf("Verdana"), PDF)).toBe("shown");
  expect(await inkOn(sheet(page, "Page 1 of 1"))).toBeGreaterThan(200);
});

test("a PDF with a line feed before its header shows", async ({ page }) => {
  expect(await show(page, Buffer.concat([Buffer.from("\n"), await textPdf()]), PDF)).toBe("shown");
  expect(await inkOn(sheet(page, "Page 1 of 1"))).toBeGreaterThan(500);
});

test("a broken file is reported to the app", async ({ page }) => {
  expect(await show(page, Buffer.from("%PDF-1.7 and nothing more"), PDF)).toBe("failed");
  expect(await show(page, barsPng().subarray(0, 20), "image/png")).toBe("failed");
});

const OLD_WEBVIEWS = {
  "that breaks pdf.js": () => delete window.ReadableStream,
  "that pdf.js does not support": () =>
    Object.defineProperty(navigator, "userAgent", { value: "Android 7.0; wv Chrome/119.0" }),
};
for (const [name, makeOld] of Object.entries(OLD_WEBVIEWS)) {
  test(`an old WebView ${name} reports it, and still shows images`, async ({ page }) => {
    await page.addInitScript(makeOld);
    expect(await show(page, await textPdf(), PDF)).toBe("failed");
    expect(await show(page, barsPng(), "image/png")).toBe("shown");
  });
}

test("the buttons and a pinch zoom, and the page is redrawn sharp", async ({ page, context }) => {
  await show(page, await textPdf({ pages: 3 }), PDF);
  const canvas = sheet(page, "Page 1 of 3").locator("canvas");
  const zoomOut = page.getByRole("button", { name: "Zoom out" });
  await expect(canvas).toHaveAttribute("width", "390");
  await expect(zoomOut).toBeDisabled();
  expect((await zoomOut.boundingBox()).height).toBeGreaterThanOrEqual(48);

  await page.getByRole("button", { name: "Zoom in" }).tap();
  await expect(canvas).toHaveAttribute("width", "585");
  await zoomOut.tap();
  await expect(canvas).toHaveAttribute("width", "390");

  const session = await context.newCDPSession(page);
  const touch = (type, ...xs) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints: xs.map((x) => ({ x, y: 200 })) });
  await touch("touchStart", 150, 250);
  await touch("touchMove", 100, 300);
  await touch("touchEnd");
  await expect(canvas).toHaveAttribute("width", "780");
});

test("a saved PDF shows with no network, and nothing is sent to anyone", async ({ page }) => {
  const elsewhere = "http://127.0.0.1/waybill";
  const pdf = await PDFDocument.load(await textPdf());
  const action = { S: "URI", URI: PDFString.of(elsewhere) };
  const link = pdf.context.obj({ Subtype: "Link", Rect: [0, 0, 595, 842], A: action });
  pdf.getPage(0).node.addAnnot(pdf.context.register(link));
  pdf.addJavaScript("onOpen", `app.launchURL("${elsewhere}")`);
  const requested = [];
  page.context().on("request", (request) => requested.push(request.url()));

  expect(await show(page, Buffer.from(await pdf.save()), PDF)).toBe("shown");
  await sheet(page, "Page 1 of 1").tap();
  expect(await inkOn(sheet(page, "Page 1 of 1"))).toBeGreaterThan(500);

  const refusedBy = await page.evaluate(
    () =>
      new Promise((resolve) => {
        document.onsecuritypolicyviolation = (event) => resolve(event.effectiveDirective);
        fetch(window.location.href).catch(() => {});
      }),
  );
  expect(refusedBy).toBe("connect-src");
  expect(requested).toEqual([page.url()]);
});
