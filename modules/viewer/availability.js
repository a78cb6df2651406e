import { KIND_NAMES } from "../scheme/index.js";

/** Whether there is something to show, and every element of it has a body in 3D. */
export const canShowIn3D = ({ elements }) =>
  elements.length > 0 && elements.every(({ kind }) => KIND_NAMES.includes(kind));

export const fallbackNote = (reason) => `${reason} Showing the scheme in 2D.`;
