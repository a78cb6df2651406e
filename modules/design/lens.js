// The lens that is judged or improved, and the light that it is tested with.
import { middleItem, RADIANS_PER_DEGREE, roundToDigits, sumOf } from "../basics/index.js";
import { fieldOf } from "../imaging/index.js";
import { workingWavelength } from "../instruments/index.js";
import { hasOpticalAxis, isEye, isSource, withDefaults } from "../kinds/index.js";
import { LINE_NM } from "../materials/index.js";
import {
  firstOrderOf,
  indexOf,
  isFocusing,
  prescriptionOf,
  rowsOf,
  SURFACE,
} from "../prescriptions/index.js";
import { landingsOf, openPartOf } from "./bundles.js";

/**
 * @typedef {object} Conditions
 * @property {number} [edge]  Of the field: degrees from the axis, or a near object's height. Without
 *   it, that of the source furthest from the axis
 * @property {boolean} [isWhite]  The F, d and C lines take the place of the sources' colours
 *
 * @typedef {object} TestedLens
 * @property {object[]} elements  Whole ones, with their `prescription` and its `rows`
 * @property {object} field  A Field of modules/imaging
 * @property {number} edge  As in Conditions; `heightAt(part)` is the Field's height at a part of it
 * @property {number[]} parts  Those at which spots are taken
 * @property {number[]} wavelengthsNm  Up to three, the main one first
 * @property {(surfaces: object[]) => object} paraxialOf  The first-order figures with other surfaces
 */

const FIELD_PARTS = [0, 0.7, 1];
const FARTHEST_MM = 1e6;
const STEEPEST_DEG = 80;
const FILLS = 0.8;
const LIT = { rays: 64, fewest: 6 };
const NARROWING = { factor: 0.9, tries: 40 };

function coloursOf(given, workingNm) {
  if (given.length <= 3) return given;
  const sorted = [...given].sort((a, b) => a - b);
  const [shortest, longest] = [sorted[0], sorted.at(-1)];
  const isBetween = workingNm > shortest && workingNm < longest;
  return [isBetween ? workingNm : middleItem(sorted), shortest, longest];
}

function hasRealFocus(rows, defocusMm) {
  const behind = rows.slice(rows.findLastIndex(isFocusing));
  const aheadMm =
    sumOf(behind, (row) => Math.abs(row.thicknessMm)) + rows.at(-1).onward * defocusMm;
  return aheadMm > 0 && aheadMm < FARTHEST_MM / 10;
}

/** A beam that fills a lens with a field of view is no stop: slanting light enters it elsewhere. */
function fieldOnto(screen, elements, { fields }) {
  const source = elements.find((it) => it.enabled && isSource(it));
  const field = fieldOf(
    elements.filter((it) => it === source || !isSource(it)),
    screen.id,
  );
  const opened = fields.values.length > 1 && field?.opened();
  return opened && field.known.area > FILLS * opened.known.area ? opened : field;
}

const heightOf = ({ scene }, edge) => (scene.isFar ? Math.tan(edge * RADIANS_PER_DEGREE) : edge);

function isLit(field, edge) {
  const pupil = field.pupilAt(heightOf(field, edge));
  const { length } = landingsOf(pupil, field.tuning, LIT.rays);
  return length >= LIT.fewest && openPartOf(pupil, field.tuning) !== null;
}

const narrowingFrom = (edge) =>
  Array.from({ length: NARROWING.tries }, (_, i) => roundToDigits(edge * NARROWING.factor ** i, 2));

/** As much of the field as light gets through from. Where all sources lie on the axis, it is up to 1°. */
function edgeOf(field, { fields, objectMm }, asked) {
  const { isFar } = field.scene;
  const ofSources = isFar === (objectMm === Infinity) ? fields.values.map(Math.abs) : [];
  const widest = Math.min(Math.max(0, ...ofSources), isFar ? STEEPEST_DEG : Infinity);
  const oneDegree = isFar ? 1 : roundToDigits(Math.abs(objectMm) * RADIANS_PER_DEGREE, 2);
  const first = asked ?? (roundToDigits(widest, 6) || oneDegree);
  const wanted = [first, ...narrowingFrom(NARROWING.factor * first)];
  return [...wanted, 0].find((edge) => FIELD_PARTS.every((part) => isLit(field, part * edge)));
}

/** @returns {TestedLens | {problem: string}} Either has the `focalMm`, if there is a lens */
export function lensUnderTest(given, conditions = {}) {
  const elements = given.map(withDefaults);
  const prescription = prescriptionOf(elements);
  if (!prescription) return { problem: "noLens" };
  const rows = rowsOf(prescription, elements);
  const workingNm = workingWavelength(elements);
  // As in the lens report, the focal length is that in the medium behind the last lens.
  const lastOptic = rows.findLast((row) => isFocusing(row) || row.parts.some(hasOpticalAxis));
  const lastIndex = indexOf(lastOptic?.substance, workingNm);
  function paraxialOf(surfaces) {
    const { objectMm, objectSubstance } = prescription;
    const figures = firstOrderOf({ surfaces, objectMm, objectSubstance }, workingNm);
    return { ...figures, focalMm: lastIndex * figures.focalMm };
  }
  const paraxial = paraxialOf(prescription.surfaces);
  const focalMm = Math.abs(paraxial.focalMm) < FARTHEST_MM ? paraxial.focalMm : Infinity;
  if (!hasRealFocus(rows, paraxial.defocusMm)) return { problem: "noImage", focalMm };
  const { role, parts: [screen] } = rows.at(-1); // prettier-ignore
  if (role !== SURFACE.IMAGE || isEye(screen)) return { problem: "noScreen", focalMm };

  const field = fieldOnto(screen, elements, prescription);
  const edge = field ? edgeOf(field, prescription, conditions.edge) : undefined;
  if (edge === undefined) return { problem: "dark", focalMm };
  return {
    elements,
    prescription,
    rows,
    field,
    focalMm,
    paraxialOf,
    edge,
    heightAt: (part) => heightOf(field, part * edge),
    parts: edge > 0 ? FIELD_PARTS : [0],
    wavelengthsNm: conditions.isWhite
      ? [LINE_NM.d, LINE_NM.F, LINE_NM.C]
      : coloursOf(prescription.wavelengthsNm, workingNm),
  };
}
