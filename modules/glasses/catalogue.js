import { groupBy, roundToDecimals } from "../basics/index.js";
import { abbeOf, glassFromAbbe, GLASSES, madeOf, materialNamed } from "../materials/index.js";
import ROWS_BY_MAKER from "./catalogues.json" with { type: "json" };

/**
 * A maker's glass, or a built-in material.
 * @typedef {object} Glass
 * @property {string} name
 * @property {string} maker  Empty for a plain substance
 * @property {string} material  Its name in a scheme: with the maker's, if an earlier one uses it too
 * @property {import("../materials/materials.js").MaterialData} materialData  Null if it is built in
 * @property {number} nd  with the Abbe number `vd`
 * @property {string} key  Its name as it is compared, and `oldKeys` the names of its forerunners
 */

/** What lens files call the plain substances. */
const OTHER_NAMES = {
  FUSEDSILICA: ["FSILICA", "SILICA", "SIO2", "UVFS", "FUSEDQUARTZ", "C7980", "SUPRASIL"],
  CALCIUMFLUORIDE: ["CAF2", "FLUORITE", "FLUORSPAR"],
  PMMAACRYLIC: ["PMMA", "ACRYLIC"],
  POLYCARBONATE: ["POLYCARB"],
  POLYSTYRENE: ["POLYSTYR"],
  E48R: ["ZEONEXE48R"],
};

export const keyOf = (name) => name.toUpperCase().replace(/[^A-Z\d]/g, "");

/** A maker that takes the lead out of a glass adds a letter: BK7 became N-BK7, and LAFN21 N-LAF21. */
function oldKeysOf(name) {
  const [, letter, family, number] = /^([NSHEJK])-([A-Z]+)(\d+)[AL]?$/i.exec(name) ?? [];
  if (!letter) return [];
  return [keyOf(family + number), ...(letter === "N" ? [keyOf(`${family}N${number}`)] : [])];
}

const inPairs = (flat) => flat.flatMap((value, i) => (i % 2 ? [[flat[i - 1], value]] : []));

function dataOf([, formula, terms, rangeNm, absorption, indices]) {
  const tabulated = indices && { indices: inPairs(indices) };
  return { formula, terms, rangeNm, ...tabulated, absorption: inPairs(absorption) };
}

function listGlasses() {
  const taken = new Set();
  function entryOf(name, maker, data) {
    const key = keyOf(name);
    const material = taken.has(key) ? `${name} (${maker})` : name;
    taken.add(key);
    const made = { material, materialData: materialNamed(material) ? null : data };
    return { name, maker, ...made, ...abbeOf(made), key, oldKeys: oldKeysOf(name) };
  }
  const made = Object.entries(ROWS_BY_MAKER).flatMap(([maker, rows]) =>
    rows.map((row) => entryOf(row[0], maker, dataOf(row))),
  );
  const plain = GLASSES.filter(({ name }) => !taken.has(keyOf(name)));
  return [...made, ...plain.map(({ name }) => entryOf(name, "", null))];
}

/** @type {Glass[]} */
export const CATALOGUE = listGlasses();

export const keysOf = ({ key }) => [key, ...(OTHER_NAMES[key] ?? [])];

const BY_MAKER = groupBy(CATALOGUE, ({ maker }) => keyOf(maker));

/**
 * The glass that a lens file means by a name, as `{glass, isSuccessor}`, or null. Makers use the same
 * names for different glasses, so those that the file lists are asked first.
 */
export function findGlass(name, makers = []) {
  const key = keyOf(name);
  const listed = makers.flatMap((maker) => BY_MAKER.get(keyOf(maker).replace(/\d+$/, "")) ?? []);
  for (const glasses of [listed, BY_MAKER.get("SCHOTT"), CATALOGUE]) {
    const same = glasses.find((glass) => keysOf(glass).includes(key));
    const glass = same ?? glasses.find(({ oldKeys }) => oldKeys.includes(key));
    if (glass) return { glass, isSuccessor: !same };
  }
  return null;
}

/** The props that make a body of a glass. They carry its figures, so a scheme needs no catalogue. */
export function substanceOf({ material, materialData, nd, vd }) {
  if (!materialData) return madeOf(material);
  const { A, B } = glassFromAbbe(nd, vd);
  return { material, materialData, glass: { A: roundToDecimals(A, 7), B: roundToDecimals(B, 8) } };
}
