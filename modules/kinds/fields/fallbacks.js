export function fallbackOf(field, values) {
  return typeof field.fallback === "function" ? field.fallback(values) : field.fallback;
}

/** The values of `fields`, in the table's order, with each missing one at its fallback. */
export function fillFields(fields, given = {}, values = {}) {
  for (const name in fields) {
    const value = given[name];
    values[name] = value === undefined ? fallbackOf(fields[name], values) : value;
  }
  return values;
}

export function hasFields(fields, given = {}) {
  for (const name in fields) if (given[name] === undefined) return false;
  return true;
}
