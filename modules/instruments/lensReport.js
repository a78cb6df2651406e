import { LINE_NM } from "../materials/index.js";
import { withDefaults } from "../scheme/index.js";
import { paraxialFocus, reversed, sendBeam } from "./bench.js";
import { workingWavelength } from "./foci.js";
import { pointOn } from "./axes.js";
import { benchOnAxis } from "./train.js";

const APERTURE_RAYS = 33;
const APERTURE_ROUNDS = 4;
const ABERRATION_RAYS = 20;

const noReport = (reason) => ({ reason, eflMm: null, bflMm: null });

/** Half the width of the widest parallel beam that gets past every rim and stop. */
function pupilRadius(bench, wavelengthNm, stops) {
  let lowestMm = 0;
  let highestMm = bench.lenses[0].props.widthMm / 2;
  for (let round = 0; round < APERTURE_ROUNDS; round++) {
    const beam = { wavelengthNm, lowestMm, highestMm, rayCount: APERTURE_RAYS, stops };
    const blocked = sendBeam(bench, beam).indexOf(null);
    const step = (highestMm - lowestMm) / (APERTURE_RAYS - 1);
    lowestMm += step * (blocked < 0 ? APERTURE_RAYS - 2 : Math.max(0, blocked - 1));
    highestMm = lowestMm + step;
  }
  return lowestMm;
}

/** [entry height, how far behind the last vertex that ray crosses the axis], from the axis out. */
function crossings(bench, wavelengthNm, radiusMm) {
  const paraxial = paraxialFocus(bench, wavelengthNm);
  const exits = sendBeam(bench, {
    wavelengthNm,
    lowestMm: radiusMm / ABERRATION_RAYS,
    highestMm: radiusMm,
    rayCount: ABERRATION_RAYS,
  });
  return [
    [0, paraxial?.bflMm],
    ...exits.filter(Boolean).map(({ entryMm, heightMm, slope }) => [entryMm, -heightMm / slope]),
  ].filter(([, crossing]) => Number.isFinite(crossing));
}

function aberrations(bench, wavelengthNm, radiusMm, bflMm) {
  const curves = [...new Set([LINE_NM.F, wavelengthNm, LINE_NM.C])].map((nm) => ({
    wavelengthNm: nm,
    points: crossings(bench, nm, radiusMm).map(([heightMm, crossing]) => ({
      heightMm,
      shiftMm: crossing - bflMm,
    })),
  }));
  const pointsAt = (nm) => curves.find((curve) => curve.wavelengthNm === nm).points;
  return {
    curves,
    sphericalMm: pointsAt(wavelengthNm).at(-1).shiftMm,
    colourMm: pointsAt(LINE_NM.F)[0]?.shiftMm - pointsAt(LINE_NM.C)[0]?.shiftMm,
  };
}

/** The `eflMm` and `bflMm` of a report alone, for a tenth of the work. */
export function focalLengths(elements) {
  const { bench, reason } = benchOnAxis(elements);
  return (bench && paraxialFocus(bench, workingWavelength(elements))) ?? noReport(reason);
}

/**
 * The lenses on the first source's axis, measured by tracing them; docs/instruments.md names every
 * figure. Without a report, `reason` says why and the lengths are null. A telescope `isAfocal`: its
 * lengths are infinite, and it has an `angularMagnification` in place of the other figures.
 */
export function lensReport(givenElements, givenWavelengthNm) {
  const elements = givenElements.map(withDefaults);
  const wavelengthNm = givenWavelengthNm ?? workingWavelength(elements);
  const { bench, axis, reason } = benchOnAxis(elements);
  if (reason) return noReport(reason);
  const forward = paraxialFocus(bench, wavelengthNm);
  const backward = paraxialFocus(reversed(bench), wavelengthNm);
  if (!forward || !backward) {
    return noReport("Something among the lenses turns light off their axis. Move it away.");
  }

  const { eflMm, bflMm } = forward;
  const common = {
    reason: null,
    lensIds: bench.lenses.map(({ id }) => id),
    wavelengthNm,
    axis,
    eflMm,
    bflMm,
  };
  if (eflMm === Infinity) {
    return { ...common, isAfocal: true, angularMagnification: backward.widening };
  }

  const { frontMm, backMm } = bench;
  const stops = bench.stops.filter(({ x }) => x >= 0 && x < backMm + Math.max(0, bflMm) / 2);
  const radiusMm = pupilRadius(bench, wavelengthNm, stops);
  const frontPrincipalMm = backward.eflMm - backward.bflMm;
  const backPrincipalMm = bflMm - eflMm;
  return {
    ...common,
    isAfocal: false,
    fflMm: backward.bflMm,
    pupilMm: 2 * radiusMm,
    fNumber: Math.abs(eflMm) / (2 * radiusMm),
    frontPrincipalMm,
    backPrincipalMm,
    foci: [frontMm - backward.bflMm, backMm + bflMm].map((u) => pointOn(axis, u)),
    principalPoints: [frontMm + frontPrincipalMm, backMm + backPrincipalMm].map((u) =>
      pointOn(axis, u),
    ),
    ...aberrations(bench, wavelengthNm, radiusMm, bflMm),
  };
}
