import { fromBase64 } from "@exodus/bytes/base64.js";
import jpeg from "jpeg-js";

import { pictureOf, subjectPixels, SUBJECTS } from "../imaging/index.js";
import { inFormat } from "../pixels/index.js";

/** The user's own picture comes in two sizes, one for drafts. */
const MOST_DECODED = 2;

const decoded = new Map();

function pixelsOf(base64) {
  if (!decoded.has(base64))
    decoded.set(base64, jpeg.decode(fromBase64(base64), { useTArray: true }));
  if (decoded.size > MOST_DECODED) decoded.delete(decoded.keys().next().value);
  return decoded.get(base64);
}

/** `pictureOf`, whose subject may also be `{jpeg}` in base64. It may be turned over, loupe and all. */
export function* picture({ subject, loupe, isTurned, format, ...options }) {
  const made = yield* pictureOf({
    ...options,
    subject: subject?.jpeg ? pixelsOf(subject.jpeg) : subject,
    loupe: loupe && isTurned ? { ...loupe, x: 1 - loupe.x, y: 1 - loupe.y } : loupe,
  });
  if (!made.pixels) return made;
  if (isTurned) new Uint32Array(made.pixels.data.buffer).reverse();
  return { ...made, pixels: inFormat(made.pixels, format) };
}

/** Each drawing as `{id, pixels}`. */
export function* subjectThumbnails({ size, format }) {
  const thumbnails = [];
  for (const id of SUBJECTS)
    thumbnails.push({ id, pixels: inFormat(yield* subjectPixels(id, size), format) });
  return thumbnails;
}
