// The part of a link after its "#": a document as JSON, in a zlib stream, in base64url.
import { deflate, Inflate } from "pako";

import { LIMITS } from "./limits.js";
import { refusal, SchemeError } from "./SchemeError.js";

export function packDocument(document) {
  const bytes = deflate(JSON.stringify(document), { level: 9 });
  const base64 = btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(""));
  return base64.replace(/\+/g, "-").replace(/\//g, "_").replace(/=/g, "");
}

export function bytesOfFragment(fragment) {
  // With the words after it, a fragment may have the one length that base64 cannot.
  const whole = fragment.length % 4 === 1 ? fragment.slice(0, -1) : fragment;
  const binary = atob(whole.replace(/-/g, "+").replace(/_/g, "/"));
  return Uint8Array.from(binary, (character) => character.charCodeAt(0));
}

function checkSize(bytes) {
  if (bytes <= LIMITS.inflatedLinkBytes) return;
  throw refusal("linkTooLarge", { megabytes: LIMITS.inflatedLinkBytes / 1e6 });
}

function inflateFragment(fragment, onBytes) {
  checkSize(fragment.length);
  const inflator = new Inflate();
  const decoder = new TextDecoder();
  let size = 0;
  let text = "";
  inflator.onData = (chunk) => {
    onBytes?.(chunk.length);
    checkSize((size += chunk.length));
    text += decoder.decode(chunk, { stream: true });
  };
  // The stream ends in a checksum, so a link that was cut or changed fails here.
  if (!inflator.push(bytesOfFragment(fragment.replace(/^#/, "")), true))
    throw refusal("linkDamaged");
  return text;
}

/** A fragment's unchecked JSON. Whatever follows the end of its stream is ignored. */
export function unpackDocument(fragment, onBytes) {
  try {
    return JSON.parse(inflateFragment(fragment, onBytes));
  } catch (error) {
    throw error instanceof SchemeError ? error : refusal("linkDamaged");
  }
}
