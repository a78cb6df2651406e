import { sameData } from "../../basics/index.js";
import { editProblem, ELEMENT_FIELDS, field as fields, fieldProblem } from "../../kinds/index.js";

export function edited(element, changes) {
  const changed = { ...element, ...changes };
  const problem = editProblem(changed, element);
  return problem ? { problem: problem.phrase } : { elements: [changed] };
}

export const placement = (name) => ({
  id: ELEMENT_FIELDS[name].id,
  field: ELEMENT_FIELDS[name],
  get: (element) => element[name],
  set: (element, value) => edited(element, { [name]: value }),
});

/** A parameter that is read from the props. `write` gives the changed props, or `{problem}`. */
export const derived = (field, read, write) => ({
  id: field.id,
  field,
  get: ({ props }) => read(props),
  set(element, value) {
    const { props } = element;
    if (sameData(value, read(props))) return { elements: [element] };
    // Its own limits come first, so that a refusal names what was edited.
    const unsuited = fieldProblem(field, value);
    if (unsuited) return { problem: unsuited };
    const { problem, ...changed } = write(value, props);
    return problem ? { problem } : edited(element, { props: { ...props, ...changed } });
  },
});

export const stored = (name, field) =>
  derived(
    field,
    (props) => props[name],
    (value) => ({ [name]: value }),
  );

/** A choice among named sets of props. Its value is null when the element matches none. */
export function oneOf(id, named, alsoSets = () => ({})) {
  const choices = Object.keys(named);
  const isIn = (props) => (choice) =>
    Object.entries(named[choice]).every(([name, value]) => sameData(props[name], value));
  return derived(
    fields.choice(id, choices),
    (props) => choices.find(isIn(props)) ?? null,
    (choice, props) => ({ ...named[choice], ...alsoSets(named[choice], props) }),
  );
}

/** The switch between the textbook's lens or mirror and a real one of the same focal length. */
export const model = (isIdeal, write) =>
  derived(
    fields.choice("model", ["textbook", "real"]),
    (props) => (isIdeal(props) ? "textbook" : "real"),
    (choice, props) => write[choice](props),
  );
