import { SchemeError } from "../../../modules/scheme/index.js";

/** Why a change to the library failed, as a sentence. */
export function reasonFor(error) {
  if (error instanceof SchemeError) return error.message;
  return "The storage on this device is full or not available.";
}
