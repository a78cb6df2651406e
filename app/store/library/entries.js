import { memoized } from "../../../modules/basics/index.js";
import { parseScheme, SchemeError } from "../../../modules/scheme/index.js";

const textOr = (value, otherwise) => (typeof value === "string" && value ? value : otherwise);

function skim(text) {
  try {
    return JSON.parse(text) ?? {};
  } catch {
    return {};
  }
}

/** A saved scheme's stored text, with what a list needs to sort and name it. */
export function createEntry(id, text) {
  const { name, createdAt, updatedAt, previewPng } = skim(text);
  return {
    id,
    text,
    name: textOr(name, "Unreadable scheme"),
    createdAt: textOr(createdAt, ""),
    updatedAt: textOr(updatedAt, ""),
    previewPng: textOr(previewPng, ""),
  };
}

function check({ id, text }) {
  if (text === undefined) return { problem: "This device could not read it." };
  try {
    const { scheme, skipped } = parseScheme(text);
    // Saving what is left would drop the rest for good.
    if (skipped > 0) return { problem: "It has parts that this version of Sundog does not know." };
    return { scheme: { ...scheme, id } };
  } catch (error) {
    if (error instanceof SchemeError) return { problem: error.message };
    throw error;
  }
}

/** An entry's `{scheme}` or `{problem}`, checked only once asked for, so a long list loads fast. */
export const contentOf = memoized(check);
