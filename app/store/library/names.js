import { LIMITS, SCHEME_NAME } from "../../../modules/scheme/index.js";

const UNTITLED = /^Untitled (\d{1,9})$/;

export function untitledName(entries) {
  const numbers = entries.map(({ name }) => Number(UNTITLED.exec(name)?.[1] ?? 0));
  return `${SCHEME_NAME.fallback} ${Math.max(0, ...numbers) + 1}`;
}

/** The name for a first save. Another tab may have taken this "Untitled N" in the meantime. */
export function firstName(name, entries) {
  const isTaken = UNTITLED.test(name) && entries.some((entry) => entry.name === name);
  return name === SCHEME_NAME.fallback || isTaken ? untitledName(entries) : name;
}

/** "Prism (copy)", then "Prism (copy 2)", cut so that the ending fits. */
export function copyName(name, entries) {
  const taken = new Set(entries.map((entry) => entry.name));
  const stem = [...name.replace(/ \(copy( \d+)?\)$/, "")];
  for (let number = 1; ; number++) {
    const ending = number === 1 ? " (copy)" : ` (copy ${number})`;
    const candidate = stem.slice(0, LIMITS.nameLength - ending.length).join("") + ending;
    if (!taken.has(candidate)) return candidate;
  }
}
