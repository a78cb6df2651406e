import { withValueAt } from "../basics/index.js";

const itemOf = ({ field, get, set }, path, suffix) => ({
  field: { ...field.item, label: `${field.item.label} ${suffix}`.trim() },
  get: (element) => path.reduce((part, key) => part?.[key], get(element)),
  set: (element, value) => set(element, withValueAt(get(element), path, value)),
});

const NUMBERS_BY_TYPE = {
  number: (parameter) => [parameter],
  wavelengths: (parameter, list) =>
    list.map((_, i) => itemOf(parameter, [i], list.length > 1 ? i + 1 : "")),
  vertices: (parameter, list) =>
    list.flatMap((_, i) =>
      ["along", "across"].map((way, axis) => itemOf(parameter, [i, axis], `${i + 1} ${way}`)),
    ),
};

/** An element's parameters that are numbers, with one more for each number in a list. */
export const numbersAmong = (parameters, element) =>
  parameters.flatMap(
    (parameter) => NUMBERS_BY_TYPE[parameter.field.type]?.(parameter, parameter.get(element)) ?? [],
  );
