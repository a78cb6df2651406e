import assert from "node:assert/strict";
import { test } from "node:test";

import { PNG } from "pngjs";

import { inFormat } from "../../modules/pixels/index.js";

test("another decoder reads our PNG back, alpha and all", () => {
  const data = Uint8ClampedArray.from({ length: 4 * 7 * 5 }, (_, i) => (i * i * 37) % 256);
  const { uri } = inFormat({ width: 7, height: 5, data }, "png");
  const read = PNG.sync.read(Buffer.from(uri.split(",")[1], "base64"));
  assert.deepEqual([read.width, read.height, [...read.data]], [7, 5, [...data]]);
});
