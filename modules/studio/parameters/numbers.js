import { withValueAt } from "../../basics/index.js";
import { phrase } from "../../text/index.js";
import { parametersOf } from "./index.js";

const numbered = (item, number, form) => ({
  ...item,
  label: phrase(`kinds:items.${form}`, { item: item.label, number }),
});

const itemOf = ({ id, field, get, set }, path, form) => ({
  id: [id, ...path].join("."),
  field: form ? numbered(field.item, path[0] + 1, form) : field.item,
  get: (element) => path.reduce((part, key) => part?.[key], get(element)),
  set: (element, value) => set(element, withValueAt(get(element), path, value)),
});

const NUMBERS_BY_TYPE = {
  number: (parameter) => [parameter],
  wavelengths: (parameter, list) =>
    list.map((_, i) => itemOf(parameter, [i], list.length > 1 && "numbered")),
  vertices: (parameter, list) =>
    list.flatMap((_, i) =>
      ["along", "across"].map((way, axis) => itemOf(parameter, [i, axis], way)),
    ),
};

/** An element's parameters that are numbers, with one more for each number in a list. */
export const numbersOf = (element) =>
  parametersOf(element).flatMap(
    (parameter) => NUMBERS_BY_TYPE[parameter.field.type]?.(parameter, parameter.get(element)) ?? [],
  );
