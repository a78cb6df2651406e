import { LIMITS, SCHEME_NAME } from "../../../modules/scheme/index.js";
import { t } from "../../../modules/text/index.js";

const lastNumberIn = (name) => Number(name.match(/\d{1,9}/g)?.at(-1) ?? 0);

const untitled = (number) => t("library:names.untitled", { number });

const copyOf = (name, number) =>
  number > 1 ? t("library:names.laterCopy", { name, number }) : t("library:names.copy", { name });

export function untitledName(entries) {
  // One look at the catalogue serves thousands of entries.
  const pattern = untitled(0);
  const names = entries.map(({ name }) => name);
  const numbers = names.filter((name) => name.replace(/\d{1,9}/, 0) === pattern).map(lastNumberIn);
  return untitled(Math.max(0, ...numbers) + 1);
}

/** The name for a first save. Another tab may have taken this "Untitled N" in the meantime. */
export function firstName(name, entries) {
  const isTaken =
    name === untitled(lastNumberIn(name)) && entries.some((entry) => entry.name === name);
  return name === SCHEME_NAME.fallback || isTaken ? untitledName(entries) : name;
}

/** "Prism (copy)", then "Prism (copy 2)", cut so that the ending fits. */
export function copyName(name, entries) {
  const taken = new Set(entries.map((entry) => entry.name));
  const ending = [copyOf("", 1), copyOf("", lastNumberIn(name))].find((end) => name.endsWith(end));
  const stem = [...(ending ? name.slice(0, -ending.length) : name)];
  for (let number = 1; ; number++) {
    const room = LIMITS.nameLength - copyOf("", number).length;
    const candidate = copyOf(stem.slice(0, room).join(""), number);
    if (!taken.has(candidate)) return candidate;
  }
}
