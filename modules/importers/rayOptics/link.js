// After its "#", a link holds its scene as MessagePack, in an LZMA stream, in base64url.
import { decode } from "@msgpack/msgpack";
import LZMA from "js-lzma";

import { bytesOfFragment, LIMITS, SchemeError } from "../../scheme/index.js";
import { refusal } from "../problems.js";
import { readScene } from "./readScene.js";

const MOST_BYTES = LIMITS.inflatedLinkBytes;

const tooLarge = () => refusal("scene.linkTooLarge", { megabytes: MOST_BYTES / 1e6 });

function unpack(fragment) {
  if (fragment.length > MOST_BYTES) throw tooLarge();
  const packed = bytesOfFragment(fragment);
  // The decoder hands nothing over until its dictionary is full, so that is made no larger than the limit.
  new DataView(packed.buffer).setUint32(1, MOST_BYTES + 1, true);
  const bytes = [];
  let read = 0;
  function readByte() {
    if (read === packed.length) throw refusal("scene.linkDamaged");
    return packed[read++];
  }
  function writeByte(byte) {
    if (bytes.push(byte) > MOST_BYTES) throw tooLarge();
  }
  LZMA.decompressFile({ readByte }, { writeByte });
  return decode(Uint8Array.from(bytes), { maxArrayLength: bytes.length });
}

export function readLink(fragment, fileName, answers) {
  let scene;
  try {
    scene = unpack(fragment);
  } catch (error) {
    throw error instanceof SchemeError ? error : refusal("scene.linkDamaged");
  }
  if (!Array.isArray(scene?.objs)) throw refusal("scene.linkDamaged");
  return readScene(scene, fileName, answers);
}
