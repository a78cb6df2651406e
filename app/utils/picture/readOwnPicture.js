import { imageDimensionsFromData } from "image-dimensions";

import { phrase, PhrasedError } from "../../../modules/text/index.js";

const MOST = { megabytes: 40, megapixels: 110 };
const LONGEST_SIDES = [256, 1024];

const refusal = (id, values, cause) =>
  new PhrasedError(phrase(`picture:file.${id}`, values), { cause });

/** Its size is read from its header, as a small file can unpack into gigabytes. */
async function checkPicture(file) {
  if (file.size === 0) throw refusal("empty");
  if (file.size > MOST.megabytes * 1e6) throw refusal("tooLarge", MOST);
  const { width, height } = imageDimensionsFromData(new Uint8Array(await file.arrayBuffer())) ?? {};
  if (!(width > 0 && height > 0)) throw refusal("notPicture");
  if (width * height > MOST.megapixels * 1e6)
    throw refusal("tooManyPixels", { ...MOST, width, height });
}

/** The sizes at which a picture of some size is kept. */
const sizesFor = ({ width, height }) =>
  LONGEST_SIDES.map((side) => {
    const scaled = (length) => Math.max(1, Math.round((length * side) / Math.max(width, height)));
    return { width: scaled(width), height: scaled(height) };
  });

/** A picked file as `{small, large}` JPEGs in base64. It rejects with a PhrasedError. */
export async function readOwnPicture(file, files) {
  try {
    await checkPicture(file);
    const [small, large] = await files.scalePicture(file, sizesFor);
    return { small, large };
  } catch (error) {
    throw error instanceof PhrasedError ? error : refusal("unreadable", undefined, error);
  }
}
