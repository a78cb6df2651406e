/** Why a file or link cannot be opened, in words that are fit to show. */
export class SchemeError extends Error {
  name = "SchemeError";
}

/** Runs `read`, and puts the place in front of whatever it finds wrong. */
export function within(place, read) {
  try {
    return read();
  } catch (error) {
    throw error instanceof SchemeError ? new SchemeError(`${place}${error.message}`) : error;
  }
}

/** Text from a file, cut short enough to repeat in a message. */
export const quoted = (text) => `“${text.length > 24 ? `${text.slice(0, 24)}…` : text}”`;
