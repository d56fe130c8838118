import assert from "node:assert/strict";
import { test } from "node:test";
import { AS_PNG, PNG } from "../../../testing/files.js";
import { expectFields, expectOutcome, sharedServer } from "../../test/checks.js";
import { checkPicture } from "../checkPicture.js";

const { dispatch } = await sharedServer();

// A thumbnail with its own end mark, then a scan with an escaped byte, a restart and a fill byte.
const JPEG = Buffer.from(
  "ffd8 ffe10006ffd8ffd9 ffda00040102 12ff0034ffd056ff ffd9".replaceAll(" ", ""),
  "hex",
);
const CHECKSUM_BYTES = 4;

const byteByByte = (bytes) => [...bytes].map((byte) => Buffer.of(byte));

test("a picture is refused wherever it is cut, and taken with data after its end", async () => {
  for (const [type, bytes, shortest] of [
    ["image/png", PNG, PNG.length - CHECKSUM_BYTES],
    ["image/jpeg", JPEG, JPEG.length],
  ]) {
    await checkPicture(byteByByte(bytes), type);
    await checkPicture([bytes, Buffer.from("a motion photo's video")], type);
    for (let length = 0; length < shortest; length++) {
      const cut = bytes.subarray(0, length);
      await assert.rejects(checkPicture([cut], type), /cut short/);
      await assert.rejects(checkPicture(byteByByte(cut), type), /cut short/);
    }
  }
});

test("a picture that is cut short does not become a waybill", async () => {
  const path = `/dispatch/jobs/${(await dispatch.offer([])).id}/waybills`;
  const sent = dispatch.send("POST", path, PNG.subarray(0, -15), AS_PNG);
  expectFields((await expectOutcome(sent, "422 unreadable")).body, { reason: "damaged" });
  assert.deepEqual(await dispatch.get(path), []);
});
