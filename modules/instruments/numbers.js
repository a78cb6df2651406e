import { ELEMENT_FIELDS, KINDS } from "../scheme/index.js";

const NUMBERS_BY_TYPE = {
  number: (field) => [{ field, path: [] }],
  glass: ({ parts }) => Object.entries(parts).map(([name, field]) => ({ field, path: [name] })),
  band: ({ label, item }, band) =>
    (band ?? []).map((_, end) => ({
      field: { ...item, label: `${label} ${end === 0 ? "from" : "to"}` },
      path: [end],
    })),
  wavelengths: ({ item }, list) =>
    list.map((_, i) => ({
      field: list.length > 1 ? { ...item, label: `${item.label} ${i + 1}` } : item,
      path: [i],
    })),
  vertices: ({ item }, list) =>
    list.flatMap((_, i) =>
      ["u", "v"].map((name, axis) => ({
        field: { ...item, label: `${item.label} ${i + 1} ${name}` },
        path: [i, axis],
      })),
    ),
};

/** Every number that has an effect on an element, as `{key, field, path}`. */
export function numbersOf(element) {
  const within = (fields, values, prefix) =>
    Object.entries(fields)
      .filter(([, { usedWhen }]) => usedWhen?.(values) ?? true)
      .flatMap(([name, field]) =>
        (NUMBERS_BY_TYPE[field.type]?.(field, values[name]) ?? []).map((number) => {
          const path = [...prefix, name, ...number.path];
          return { key: path.join("."), field: number.field, path };
        }),
      );
  return [
    ...within(ELEMENT_FIELDS, element, []),
    ...within(KINDS[element.kind].fields, element.props, ["props"]),
  ].filter(({ key }) => key !== "props.idealFocalMm" || element.props.idealFocalMm !== null);
}

export const valueAt = (data, path) => path.reduce((part, name) => part[name], data);

export function withValueAt(data, [name, ...rest], value) {
  if (name === undefined) return value;
  const copy = Array.isArray(data) ? [...data] : { ...data };
  copy[name] = withValueAt(data[name], rest, value);
  return copy;
}
