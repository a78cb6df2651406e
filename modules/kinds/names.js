import { phrase, say } from "../text/index.js";
import { KINDS, modeOf } from "./table/index.js";

/** What people call an element, as a phrase: its own name, or "Lens", or "Lens 2" among several. */
export function elementLabel(element, elements) {
  const name = element.name?.trim();
  if (name) return phrase("kinds:ownName", { name });
  const sameKind = elements.filter((other) => other.kind === element.kind);
  const { label } = KINDS[element.kind];
  if (sameKind.length < 2) return label;
  const number = sameKind.findIndex((other) => other.id === element.id) + 1;
  return phrase("kinds:numbered", { kind: label, number });
}

export const elementName = (element, elements) => say(elementLabel(element, elements));

/** What sort of its kind an element is, such as "Biconvex", as a phrase. Some kinds have none. */
export const varietyOf = (element) => modeOf(element).variety?.(element.props) ?? null;
