import { phrase, say } from "../text/index.js";
import { modeOf } from "./table/index.js";
import { isEye } from "./traits.js";

/** An eye is a detector, but is called and counted by its own name. */
const nounOf = (element) => (isEye(element) ? "eye" : element.kind);

/** Each element counts on from the one before it of its kind, or skips ahead to its own `number`. */
function numbersOf(elements) {
  const lastByKind = {};
  return new Map(
    elements.map((element) => {
      const [{ id, number = 1 }, kind] = [element, nounOf(element)];
      lastByKind[kind] = Math.max((lastByKind[kind] ?? 0) + 1, number);
      return [id, lastByKind[kind]];
    }),
  );
}

/** The elements that are `staying` out of those `before`, each still called what it was. */
export function keepingNumbers(staying, before) {
  const [was, is] = [numbersOf(before), numbersOf(staying)];
  return staying.map((element) => {
    const number = was.get(element.id);
    return number === is.get(element.id) ? element : { ...element, number };
  });
}

/** What people call an element, as a phrase: its own name, or "Lens", or "Lens 2" among several. */
export function elementLabel(element, elements) {
  const name = element.name?.trim();
  if (name) return phrase("kinds:ownName", { name });
  const sameKind = elements.filter((other) => nounOf(other) === nounOf(element));
  const label = phrase(`kinds:names.${nounOf(element)}`);
  const number = numbersOf(sameKind).get(element.id) ?? 1;
  if (sameKind.length < 2 && number === 1) return label;
  return phrase("kinds:numbered", { kind: label, number });
}

export const elementName = (element, elements) => say(elementLabel(element, elements));

/** What sort of its kind an element is, such as "Biconvex", as a phrase. Some kinds have none. */
export const varietyOf = (element) => modeOf(element).variety?.(element.props) ?? null;
