import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { deflateSync } from "node:zlib";
import { PDFDocument } from "pdf-lib";
import { AS_PDF, PDF, onePagePdf, pdfOfSize, pdfStream } from "../../../testing/files.js";
import { sharedServer, times } from "../../test/checks.js";
import { checkPdf } from "../checkPdf.js";

const { dispatch } = await sharedServer();
const { driver, job } = await dispatch.driverOnJob();

// Both are the plain PDF, encrypted by `qpdf --encrypt`.
const encrypted = (name) => readFileSync(new URL(`${name}.pdf`, import.meta.url));
const joined = (...parts) => Buffer.concat(parts.map((part) => Buffer.from(part)));
const upload = (bytes) => dispatch.send("POST", `/dispatch/jobs/${job.id}/waybills`, bytes, AS_PDF);

const inflatingTo = (content) =>
  onePagePdf({
    content: pdfStream(deflateSync(content).toString("latin1"), "/Filter/FlateDecode"),
  });

test("a PDF that readers open is taken as it is", async () => {
  const withObjectStreams = await PDFDocument.create();
  withObjectStreams.addPage().drawText("Carta porte");
  const files = {
    "a line feed first": joined("\n", PDF),
    "a byte order mark and a warning first": joined("\ufeffNotice: undefined index\r\n", PDF),
    "a web page after it": joined(PDF, "<html></html>".repeat(500)),
    "a wrong cross-reference": joined(String(PDF).replace(/startxref\n\d+/, "startxref\n7")),
    "no printing allowed": encrypted("forbidsPrinting"),
    "object streams": Buffer.from(await withObjectStreams.save()),
  };
  for (const [what, bytes] of Object.entries(files)) {
    const { status, body } = await upload(bytes);
    assert.equal(status, 201, what);
    assert.deepEqual(await driver.get(`/waybills/${body.id}/file`), bytes, what);
  }
});

test("a PDF that a driver could not open is refused with the cause", async () => {
  const before = await driver.get(`/jobs/${job.id}/waybills`);
  const files = [
    ["password", encrypted("needsPassword")],
    ["damaged", pdfOfSize(100_000).subarray(0, 60_000)],
    ["damaged", PDF.subarray(0, PDF.indexOf("trailer"))],
    ["damaged", joined(PDF, "6 0 obj\n<</Length 900>>stream\nan update that stops")],
    ["damaged", joined(String(PDF).replace("Kids[3 0 R]", "Kids[9 0 R]"))],
    ["damaged", joined("%PDF-1.7 and nothing more")],
    ["too_complex", inflatingTo(Buffer.alloc(150 * 1024 * 1024, " "))],
  ];
  for (const [index, [reason, bytes]] of files.entries()) {
    const { status, body } = await upload(bytes);
    assert.deepEqual([status, body.code, body.reason], [422, "unreadable", reason], `${index}`);
  }
  assert.deepEqual(await driver.get(`/jobs/${job.id}/waybills`), before);
});

test("a PDF that is not open in time is given up, and the next has its turn", async () => {
  const tooComplex = ({ body }) => body.reason === "too_complex";
  await assert.rejects(checkPdf([PDF], PDF.length, 1), tooComplex);
  await checkPdf([PDF], PDF.length);
});

test("the time that a busy server takes to hand over the file is not held against it", async () => {
  async function* slowly() {
    yield await sleep(5100, PDF);
  }
  await checkPdf(slowly(), PDF.length, 5000);
});

test("with a hundred PDFs waiting, the next is told to come back", async () => {
  const tries = await Promise.allSettled(times(102, () => checkPdf([PDF], PDF.length, 1)));
  assert.deepEqual(
    tries.slice(-2).map(({ reason }) => reason.code),
    ["unreadable", "busy"],
  );
});
