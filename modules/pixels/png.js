import { toBase64 } from "@exodus/bytes/base64.js";
import crc32 from "crc-32";
import { deflate } from "pako";
import { sumOf } from "../basics/index.js";

const SIGNATURE = [137, 80, 78, 71, 13, 10, 26, 10];
const EIGHT_BIT_RGBA = [8, 6, 0, 0, 0];
const DIFFERENCE_FROM_ABOVE = 2;

const bigEndian = (value) => [24, 16, 8, 0].map((shift) => (value >>> shift) & 255);

function joined(parts) {
  const bytes = new Uint8Array(sumOf(parts, ({ length }) => length));
  let at = 0;
  for (const part of parts) {
    bytes.set(part, at);
    at += part.length;
  }
  return bytes;
}

function chunk(type, content) {
  const body = joined([Array.from(type, (letter) => letter.charCodeAt(0)), content]);
  return [bigEndian(content.length), body, bigEndian(crc32.buf(body))];
}

function filteredRows({ width, height, data }) {
  const stride = 4 * width;
  const rows = new Uint8Array((stride + 1) * height);
  for (let row = 0, from = 0, to = 0; row < height; row++) {
    rows[to++] = DIFFERENCE_FROM_ABOVE;
    for (let i = 0; i < stride; i++, from++) {
      rows[to++] = data[from] - (row === 0 ? 0 : data[from - stride]);
    }
  }
  return rows;
}

/** Pixels as the data address of a PNG. Call it in a job: a large one takes tens of milliseconds. */
function pngUri(pixels) {
  const file = joined([
    SIGNATURE,
    ...chunk("IHDR", [...bigEndian(pixels.width), ...bigEndian(pixels.height), ...EIGHT_BIT_RGBA]),
    ...chunk("IDAT", deflate(filteredRows(pixels), { level: 1 })),
    ...chunk("IEND", []),
  ]);
  return `data:image/png;base64,${toBase64(file)}`;
}

/** The pixels as they are, or in the `format` "png" as `{width, height, uri}`. */
export const inFormat = (pixels, format) =>
  format === "png" ? { width: pixels.width, height: pixels.height, uri: pngUri(pixels) } : pixels;
