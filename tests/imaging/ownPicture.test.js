import assert from "node:assert/strict";
import { test } from "node:test";

import { PNG } from "pngjs";

import { readOwnPicture } from "../../app/utils/picture/readOwnPicture.js";

function pngSaidToBe(width, height) {
  const bytes = PNG.sync.write(new PNG({ width: 1, height: 1 }));
  bytes.writeUInt32BE(width, 16);
  bytes.writeUInt32BE(height, 20);
  return new Blob([bytes]);
}

test("what cannot be used is refused with its reason, before it is decoded", async () => {
  const files = { scalePicture: () => assert.fail("decoded") };
  for (const [file, reason] of [
    [new Blob([]), /is empty/],
    [{ size: 41e6 }, /larger than 40 MB/],
    [new Blob(["%PDF-1.7 and so on"]), /not a JPEG/],
    [pngSaidToBe(30_000, 30_000), /at most 110 million/],
  ]) {
    await assert.rejects(readOwnPicture(file, files), reason);
  }
});

test("a panorama keeps its shape, and a strip keeps a pixel", async () => {
  const largeOf = async (width, height) => {
    const files = { scalePicture: (_, sizesFor) => sizesFor({ width, height }) };
    return (await readOwnPicture(pngSaidToBe(width, height), files)).large;
  };
  assert.deepEqual(await largeOf(16_000, 4000), { width: 1024, height: 256 });
  assert.deepEqual(await largeOf(1, 9000), { width: 1, height: 1024 });
});
