import { clamp } from "../basics/index.js";
import { GLASSES } from "./catalog.js";
import { abbeOfGlass, cauchyIndex, LINE_NM } from "./cauchy.js";
import { PUBLISHED } from "./published.js";

/**
 * What has been measured of a material, in the terms of the refractiveindex.info database.
 * @typedef {object} MaterialData
 * @property {1|2|3} formula  1 and 2 are Sellmeier's, and 3 is a polynomial
 * @property {number[]} terms  a constant and then pairs, for wavelengths in µm
 * @property {number[]} rangeNm  where the formula holds. Beyond, it keeps its last value
 * @property {number[][]} [indices]  rows of [nm, n], for wavelengths longer than that
 * @property {number[][]} absorption  rows of [nm, α per mm]. Beyond its ends the material is opaque
 */

/**
 * The props of a lens, prism or medium. With no `material`, `glass` gives Cauchy's law.
 * @typedef {{glass: {A: number, B: number}, material?: ?string, materialData?: ?MaterialData}} Substance
 */

const OPAQUE_PER_MM = 10_000;
const GREATEST_INDEX = 10;
const SLOPE_STEP = 1e-4;

const TERM_BY_FORMULA = {
  1: (size, pole, square) => (size * square) / (square - pole * pole),
  2: (size, pole, square) => (size * square) / (square - pole),
  3: (size, power, square) => size * square ** (power / 2),
};

const BY_NAME = new Map(
  GLASSES.flatMap((entry) => [entry.id, entry.name.toLowerCase()].map((name) => [name, entry])),
);

/** The entry of GLASSES with a name or an id, in any case. */
export const materialNamed = (name) => BY_NAME.get(name.trim().toLowerCase());

/** The props that make a body of a named material. */
export function madeOf(name) {
  const { name: material, A, B } = materialNamed(name);
  return { material, materialData: null, glass: { A, B } };
}

function dataOf({ material, materialData }) {
  const data = materialData ?? PUBLISHED[materialNamed(material)?.id];
  if (!data) throw new Error(`There is no material named ${material}.`);
  return data;
}

const evenly = (a, b, part) => a + (b - a) * part;

// Absorption changes by orders of magnitude from one row to the next.
const byRatio = (a, b, part) => (a > 0 && b > 0 ? a * (b / a) ** part : evenly(a, b, part));

function lookUp(rows, nm, blend) {
  const next = rows.findIndex(([rowNm]) => rowNm >= nm);
  if (next <= 0) return rows.at(next)[1];
  const [[fromNm, from], [toNm, to]] = [rows[next - 1], rows[next]];
  return blend(from, to, (nm - fromNm) / (toNm - fromNm));
}

function publishedIndex({ formula, terms, rangeNm, indices }, nm) {
  if (indices && nm > rangeNm[1]) return lookUp(indices, nm, evenly);
  const square = (clamp(nm, rangeNm[0], rangeNm[1]) / 1000) ** 2;
  let sum = formula === 3 ? terms[0] : 1 + terms[0];
  for (let i = 2; i < terms.length; i += 2)
    sum += TERM_BY_FORMULA[formula](terms[i - 1], terms[i], square);
  // A file's own formula may have a pole within its range.
  return sum > 1 ? Math.min(Math.sqrt(sum), GREATEST_INDEX) : 1;
}

/** The refractive index of a Substance. */
export const indexAt = (substance, nm) =>
  substance.material ? publishedIndex(dataOf(substance), nm) : cauchyIndex(substance.glass, nm);

/** n − λ·dn/dλ: how many times slower than in a vacuum a pulse travels. */
export function groupIndexAt(substance, nm) {
  const rise =
    indexAt(substance, nm * (1 + SLOPE_STEP)) - indexAt(substance, nm * (1 - SLOPE_STEP));
  return indexAt(substance, nm) - rise / (2 * SLOPE_STEP);
}

/** What the material itself absorbs for each millimetre, apart from any dye in it. */
export function materialAbsorptionAt(substance, nm) {
  if (!substance.material) return 0;
  const { absorption } = dataOf(substance);
  const isOpaque = nm < absorption[0][0] || nm > absorption.at(-1)[0];
  return isOpaque ? OPAQUE_PER_MM : lookUp(absorption, nm, byRatio);
}

/** A Substance's index at the d line, and its Abbe number, which is infinite without dispersion. */
export function abbeOf(substance) {
  if (!substance.material) return abbeOfGlass(substance.glass);
  const [nF, nd, nC] = [LINE_NM.F, LINE_NM.d, LINE_NM.C].map((nm) => indexAt(substance, nm));
  return { nd, vd: nF === nC ? Infinity : (nd - 1) / (nF - nC) };
}
