import { SchemeError } from "../../../modules/scheme/index.js";
import { say } from "../../../modules/text/index.js";

/** Why a change to the library failed, as a sentence. */
export function reasonFor(error) {
  if (error instanceof SchemeError) return say(error.phrase);
  return "The storage on this device is full or not available.";
}
