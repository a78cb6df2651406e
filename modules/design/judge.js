import { roundStep } from "../drawing/index.js";
import { MM_PER_NM } from "../engine/index.js";
import { chiefOf, openPartOf } from "./bundles.js";
import { contrastsOf, diffractionLimitAt } from "./contrast.js";
import { lensUnderTest } from "./lens.js";
import { centroidOf, inAllColours, landingsBy, overallRadiusOf, rmsRadiusOf } from "./spots.js";

/**
 * Each `at` is a place in the field: degrees if the object `isFar`, and otherwise its height.
 * @typedef {object} Judgement
 * @property {number} focalMm
 * @property {number} fNumber  The working one, from the real cone of light on the axis
 * @property {number} airyMm  The radius of the Airy disc, for the first of `wavelengthsNm`
 * @property {number} rmsMm  Of all the spots together
 * @property {{at: number, rmsMm: number, colours: object[]}[]} spots  A colour has its `wavelengthNm`,
 *   its own `rmsMm`, and `dots` as [v, z] from the centroid of all colours
 * @property {number} defocusMm  How far beyond the screen the paraxial focus lies
 * @property {{at: number, distortion: number, tangentialMm: number, sagittalMm: number}[]} curves  The
 *   foci are measured from that focus, along the light
 * @property {{perMm: number[], limit: number[], fields: object[]}} mtf  With a `tangential` and a
 *   `sagittal` contrast for each spot and each frequency
 */

const DOTS = 200;
const CURVE_STEPS = 20;
const MTF = { rays: 1024, steps: 50, cyclesPerRadius: 0.7 };
const CLOSE = 1e-4;

/** The part of the field at which the image's scale is taken to be the paraxial one. */
export const NEAR_AXIS = 1e-3;

/** Where a chief ray lands, and how far beyond the screen the rays close to it meet it. */
function chiefAt(field, height, tuning) {
  const pupil = field.pupilAt(height);
  const chief = pupil && chiefOf(pupil, tuning);
  const [middle, low, high, aside] = [[0, 0], [-CLOSE, 0], [CLOSE, 0], [0, CLOSE]].map(([x, y]) => {
    const { v, z, du, dv, dz } = pupil?.trace(chief + x, y, tuning) ?? {};
    return { v, z, slopeV: dv / Math.abs(du), slopeZ: dz / Math.abs(du) };
  }); // prettier-ignore
  return {
    v: middle.v,
    tangentialMm: (low.v - high.v) / (high.slopeV - low.slopeV),
    sagittalMm: -aside.z / aside.slopeZ,
  };
}

function curvesOf({ field, edge, heightAt }, tuning) {
  const [centre, near] = [0, NEAR_AXIS].map((part) => chiefAt(field, heightAt(part), tuning));
  const scale = (near.v - centre.v) / heightAt(NEAR_AXIS);
  const defocusMm = centre.sagittalMm;
  const curves = Array.from({ length: edge > 0 ? CURVE_STEPS + 1 : 0 }, (_, i) => {
    const height = heightAt(i / CURVE_STEPS);
    const { v, tangentialMm, sagittalMm } = chiefAt(field, height, tuning);
    return {
      at: (edge * i) / CURVE_STEPS,
      distortion: i === 0 ? 0 : (v - centre.v) / (scale * height) - 1,
      tangentialMm: tangentialMm - defocusMm,
      sagittalMm: sagittalMm - defocusMm,
    };
  });
  return {
    defocusMm,
    curves: curves.filter((point) => Object.values(point).every(Number.isFinite)),
  };
}

/** n sin θ of the cone of light that comes to the middle of the image. */
function numericalApertureOf(field, tuning) {
  const pupil = field.pupilAt(0);
  const { middle, along } = openPartOf(pupil, tuning) ?? {};
  const [low, high] = [-1, 1].map((side) =>
    Math.asin(pupil.trace(middle + side * along, 0, tuning)?.dv),
  );
  return tuning.indices.at(-1) * Math.sin(Math.abs(high - low) / 2);
}

function mtfOf(landings, rmsMm, cutOffPerMm) {
  const most = roundStep(Math.min(MTF.cyclesPerRadius / rmsMm, 0.8 * cutOffPerMm));
  const perMm = Array.from({ length: MTF.steps + 1 }, (_, i) => (most * i) / MTF.steps);
  const fields = landings.map(inAllColours).map((points) => {
    const [tangential, sagittal] = [0, 1].map((axis) =>
      contrastsOf(
        points.map((point) => point[axis]),
        most,
        MTF.steps,
      ),
    );
    return { tangential, sagittal };
  });
  return { perMm, fields, limit: perMm.map((value) => diffractionLimitAt(value / cutOffPerMm)) };
}

function spotsOf(lens, landings) {
  const drawn = landingsBy(lens, DOTS);
  return landings.map((byColour, i) => {
    const points = inAllColours(byColour);
    const centroid = centroidOf(points);
    const colours = lens.wavelengthsNm.map((wavelengthNm, k) => ({
      wavelengthNm,
      rmsMm: rmsRadiusOf(byColour[k]),
      dots: drawn[i][k].map(([v, z]) => [v - centroid, z]),
    }));
    return { at: lens.parts[i] * lens.edge, rmsMm: rmsRadiusOf(points), colours };
  });
}

/** @returns {Generator<undefined, Judgement | {problem: string, focalMm?: number}>} */
export function* judgeLens({ elements, conditions }) {
  const lens = lensUnderTest(elements, conditions);
  if (lens.problem) return lens;
  yield;
  const { field, focalMm, edge, wavelengthsNm } = lens;
  const tuning = field.path.tunedTo(wavelengthsNm[0]);
  const fNumber = 1 / (2 * numericalApertureOf(field, tuning));
  const finestMm = wavelengthsNm[0] * MM_PER_NM * fNumber;
  const landings = landingsBy(lens);
  const rmsMm = overallRadiusOf(landings);
  if (Number.isNaN(rmsMm + fNumber)) return { problem: "dark", focalMm };
  yield;
  return {
    focalMm,
    fNumber,
    airyMm: 1.22 * finestMm,
    rmsMm,
    screenId: lens.rows.at(-1).parts[0].id,
    isFar: field.scene.isFar,
    edge,
    wavelengthsNm,
    spots: spotsOf(lens, landings),
    ...curvesOf(lens, tuning),
    mtf: mtfOf(landingsBy(lens, MTF.rays), rmsMm, 1 / finestMm),
  };
}
