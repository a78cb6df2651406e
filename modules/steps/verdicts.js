import { phrase } from "../text/index.js";

export const RIGHT = Object.freeze({ isRight: true, feedback: null });

export const wrongBecause = (feedback) => ({ isRight: false, feedback });

/** A wrong answer with feedback from the catalogue. */
export const advised = (id) => wrongBecause(phrase(`steps:feedback.${id}`));
