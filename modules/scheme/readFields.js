import { checkField, fallbackOf, fillFields } from "../kinds/index.js";
import { refusal, shortened } from "./SchemeError.js";

const isInfinite = (value) =>
  typeof value === "string"
    ? /^[+-]?(inf|infinity|∞)$/i.test(value)
    : value === Infinity || value === -Infinity;

// What people write in a field that does not apply, such as the emission of a clear medium.
const isBlank = (value) => value === null || value === 0 || value.length === 0;

/** A word from a fixed list, such as a kind, in whatever case it was typed. */
export const keyword = (value) => (typeof value === "string" ? value.trim().toLowerCase() : value);

/** The stored form of a value that was written another way with the same meaning. */
function usualForm(field, value, values) {
  if (field.nullLabel && (value === null || isInfinite(value))) return null;
  if (value === null && field.optional) return fallbackOf(field, values);
  if (field.type !== "choice") return value;
  return Object.keys(field.choices).find((choice) => keyword(choice) === keyword(value)) ?? value;
}

function wrongValue(fieldName, { path, problem, input }) {
  const steps = path.map((key) => (typeof key === "number" ? `[${key}]` : `.${key}`));
  const name = fieldName + steps.join("");
  if (input === undefined || input === "" || (input && typeof input === "object")) {
    return refusal("field", { name, problem });
  }
  const value = shortened(String(input));
  return refusal(typeof input === "string" ? "fieldIsText" : "fieldIsValue", {
    name,
    problem,
    value,
  });
}

/**
 * The checked value of each of `fields`, without any other key. A field may be missing when it is
 * optional or has no effect, and any may be when the source is `sparse`, as a link is.
 */
export function readFields(fields, given, { sparse = false } = {}) {
  const values = fillFields(fields, given);
  for (const name in fields) values[name] = usualForm(fields[name], values[name], values);
  for (const name in fields) {
    const field = fields[name];
    const isUsed = field.usedWhen?.(values) ?? true;
    if (given[name] === undefined) {
      const mayBeMissing = sparse || field.optional || field.optionalWhen?.(values) || !isUsed;
      if (mayBeMissing && values[name] !== undefined) continue;
      throw refusal("fieldMissing", { name });
    }
    const checked = checkField(field, values[name]);
    if (!checked.problem) values[name] = checked.value;
    else if (!isUsed && isBlank(values[name])) values[name] = fallbackOf(field, values);
    else throw wrongValue(name, checked);
  }
  return values;
}
