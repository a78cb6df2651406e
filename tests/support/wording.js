export const PLACEHOLDER = /(?<={{)\w+(?=}})/g;

export const VAGUE_WORD =
  /\b(bends?|bent|bending|steep\w*|bounces?|square to|total reflection|(?<!refractive |{{|step-|graded-)index)\b/i;

export const textsIn = (group) =>
  typeof group === "string" ? [group] : Object.values(group).flatMap(textsIn);

export const sentencesIn = (texts) => texts.flatMap((text) => text.split(/(?<=[.?!])\s+/));

/** Whether a sentence that has no equation writes out a figure, in place of a placeholder. */
export const hasOwnNumber = (sentence) => !/[=∝]/.test(sentence) && /\d(?![DF]\b)/.test(sentence);
