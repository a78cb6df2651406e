import {
  distanceParameterOf,
  essentialsOf,
  groupParametersOf,
  parametersOf,
} from "../../../modules/studio/index.js";

/**
 * The parameters of an element or a group: the `essentials` in their order, and the `others`. Among
 * the elements of a `diagram`, the distance that a book would give takes the place of X.
 */
export function splitParameters(subject, diagram = null) {
  if (!subject.kind) return { essentials: groupParametersOf(subject), others: [] };
  const parameters = parametersOf(subject);
  const distance = diagram && distanceParameterOf(subject, diagram);
  const essentials = essentialsOf(subject).flatMap((id) =>
    id === "x" && distance ? distance : parameters.filter((parameter) => parameter.id === id),
  );
  return { essentials, others: parameters.filter((parameter) => !essentials.includes(parameter)) };
}
