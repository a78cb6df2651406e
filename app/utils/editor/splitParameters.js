import { essentialsOf, groupParametersOf, parametersOf } from "../../../modules/studio/index.js";

/** The parameters of an element or a group: the `essentials` in their order, and the `others`. */
export function splitParameters(subject) {
  if (!subject.kind) return { essentials: groupParametersOf(subject), others: [] };
  const parameters = parametersOf(subject);
  const essentials = essentialsOf(subject).flatMap((id) =>
    parameters.filter((parameter) => parameter.id === id),
  );
  return { essentials, others: parameters.filter((parameter) => !essentials.includes(parameter)) };
}
