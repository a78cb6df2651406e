import { formulaProblem, labelOf, nameOf, unitOf } from "../quantities/index.js";
import { itemsOf } from "../scheme/index.js";
import { phrase, subscriptOf } from "../text/index.js";

/**
 * @typedef {object} Heading
 * @property {object} label  a phrase: the quantity's letter, if it has one
 * @property {?object} name  the same in words, if the label is not that already
 * @property {string} unit
 */

// prettier-ignore
const IN_TEXTBOOK = [
  "angularMagnification", "centralWidth", "criticalAngle", "focalLength", "fringeSpacing",
  "imageDistance", "imageHeight", "incidence", "magnification", "objectDistance", "reflection",
  "refraction", "slitSeparation", "slitWidth", "totalMagnification", "wavelength",
];
// prettier-ignore
const OTHER_SYMBOLS = [
  "angle", "axis", "deviation", "intensity", "orderAngle", "protractor", "refractiveIndex", "ruler",
  "wavelengths", "x", "y",
];

const ownWords = (name) => phrase("kinds:ownName", { name });

function symbolOf(quantity, items) {
  const given = items.find(({ id }) => id === quantity[1]).text?.trim();
  if (given) return ownWords(given);
  const name = nameOf(quantity);
  if (IN_TEXTBOOK.includes(name)) return phrase(`textbook:symbols.${name}`);
  return OTHER_SYMBOLS.includes(name) ? phrase(`results:symbols.${name}`) : null;
}

/** Whether a scheme still has what a column reads. */
export const isReadable = ({ quantity, unit }, scheme) =>
  !formulaProblem(quantity, itemsOf(scheme)) && unitOf(quantity, itemsOf(scheme)) === unit;

/** A Heading for each column. Those of one quantity on several elements are numbered. */
export function headingsOf(columns, scheme) {
  const items = itemsOf(scheme);
  return columns.map((column) => {
    const { quantity, title, unit } = column;
    if (!isReadable(column, scheme)) return { label: ownWords(title), name: null, unit };
    const alike = columns.filter((other) => nameOf(other.quantity) === nameOf(quantity));
    const namesElement = alike.length > 1 || quantity[0] === "parameter";
    const [symbol, name] = [symbolOf(quantity, items), labelOf(quantity, items, { namesElement })];
    if (!symbol) return { label: name, name: null, unit };
    const mark = subscriptOf(alike.indexOf(column) + 1);
    const isNumbered = alike.length > 1 && !symbol.values;
    return {
      label: isNumbered ? phrase("results:numbered", { symbol, mark }) : symbol,
      name,
      unit,
    };
  });
}
