/** An object with keys: not null, and not a list. */
export const isRecord = (data) => typeof data === "object" && data !== null && !Array.isArray(data);

/** A copy of nested objects and lists, with another value at the end of a path of keys. */
export function withValueAt(data, [key, ...rest], value) {
  if (key === undefined) return value;
  const copy = Array.isArray(data) ? [...data] : { ...data };
  copy[key] = withValueAt(data[key], rest, value);
  return copy;
}

/** Deep equality, which is quick for values that share most of their parts. */
export function sameData(a, b) {
  if (a === b) return true;
  if (!a || !b || typeof a !== "object" || typeof b !== "object") return false;
  const keys = Object.keys(a);
  return keys.length === Object.keys(b).length && keys.every((key) => sameData(a[key], b[key]));
}

/** Freezes plain data and all that it holds, as the store does. */
export function deepFrozen(value) {
  if (typeof value === "object" && value !== null) Object.values(value).forEach(deepFrozen);
  return Object.freeze(value);
}
