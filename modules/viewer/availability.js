import { KIND_NAMES } from "../kinds/index.js";
import { phrase, say } from "../text/index.js";

/** Whether there is something to show, and every element of it has a body in 3D. */
export const canShowIn3D = ({ elements }) =>
  elements.length > 0 && elements.every(({ kind }) => KIND_NAMES.includes(kind));

export const fallbackNote = (failure) =>
  say(phrase("viewer:showing2D", { reason: failure.phrase }));
