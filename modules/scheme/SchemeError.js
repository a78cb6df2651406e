import { phrase, PhrasedError } from "../text/index.js";

/** Why a file or link cannot be opened. Screens show `say(error.phrase)`. */
export class SchemeError extends PhrasedError {
  name = "SchemeError";
}

export const refusal = (id, values) => new SchemeError(phrase(`scheme:refusals.${id}`, values));

/** Runs `read`, and names the place of whatever it finds wrong. */
export function within(placeId, values, read) {
  try {
    return read();
  } catch (error) {
    if (!(error instanceof SchemeError)) throw error;
    throw new SchemeError(phrase(`scheme:places.${placeId}`, { ...values, problem: error.phrase }));
  }
}

/** Text from a file, cut short enough to repeat in a message. */
export const shortened = (text) => (text.length > 24 ? `${text.slice(0, 24)}…` : text);
