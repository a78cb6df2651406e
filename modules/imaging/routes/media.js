import { directionOf } from "../../basics/index.js";
import {
  BEGAN,
  dyeAbsorptionAt,
  ENDED,
  faceReflectance,
  refractedCosSquared,
  scatteringAt,
  WAVE,
} from "../../engine/index.js";
import { isBirefringent } from "../../kinds/index.js";
import { indexAt, materialAbsorptionAt } from "../../materials/index.js";

/**
 * @typedef {object} Medium
 * @property {(nm: number) => number} indexAt  with `lossAt`, for each millimetre
 * @property {?object} crystal  its `extraordinaryN` and optic `axis`, for an extraordinary wave only
 */

/** @type {Medium} */
export const AIR = { indexAt: () => 1, lossAt: () => 0, crystal: null };

/** @returns {Medium} */
export function mediumOf(body, wave) {
  if (!body) return AIR;
  const { props } = body;
  if (!isBirefringent(body)) {
    const lossAt = (nm) =>
      dyeAbsorptionAt(props, nm) + scatteringAt(props, nm) + materialAbsorptionAt(props, nm);
    return { indexAt: (nm) => indexAt(props, nm), lossAt, crystal: null };
  }
  const axis = props.axisOutOfPlane
    ? [0, 0, 1]
    : [...directionOf(body.angleDeg + props.axisDeg), 0];
  const crystal =
    wave === WAVE.EXTRAORDINARY ? { extraordinaryN: props.extraordinaryN, axis } : null;
  return { ...AIR, indexAt: () => props.ordinaryN, crystal };
}

/** Whether each skew ray takes Fresnel's loss for itself where a pilot's segment ends. */
export const endsOnBareFace = (segment, next) =>
  segment.ended === ENDED.FACE &&
  !segment.isCoated &&
  segment.film === null &&
  ![segment, next].some(({ wave }) => wave === WAVE.EXTRAORDINARY);

function unpolarizedPart(elements, segment, next, nm) {
  if (!endsOnBareFace(segment, next) || next.began === BEGAN.REFLECTED) return 1;
  const [before, after] = [segment, next].map(({ medium }) =>
    mediumOf(elements[medium]).indexAt(nm),
  );
  const cos2 = Math.sqrt(refractedCosSquared(before / after, segment.cos));
  return 1 - faceReflectance(before / after, segment.cos, cos2);
}

/**
 * What a route's surfaces pass of one wavelength. The engine acts at each of the pilot's own hits, so
 * filters, films and polarization need no laws here. The loss that skew rays take is left out.
 */
export function gainAlong({ tracer, elements }, segments, wavelengthNm) {
  let [gain, { s1, s2, s3 }] = [1, segments[0]];
  for (const next of segments.slice(1)) {
    const segment = next.parent;
    const arriving = { ...segment, wavelengthNm, s1, s2, s3, endIntensity: 1, weight: 1 };
    const leaving = tracer.next(arriving).find(({ branch }) => branch === next.branch);
    // A face may turn back the pilot at this wavelength, and still pass its neighbours.
    if (!leaving && segment.ended === ENDED.FACE) continue;
    if (!leaving) return 0;
    gain *= leaving.intensity / (unpolarizedPart(elements, segment, next, wavelengthNm) || 1);
    ({ s1, s2, s3 } = leaving);
  }
  return gain;
}
