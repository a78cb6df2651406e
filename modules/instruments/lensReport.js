import { diffracts } from "../engine/index.js";
import { LINE_NM } from "../materials/index.js";
import { elementName, withDefaults } from "../scheme/index.js";
import { createBench, isGlass, paraxialFocus, reversed, sendBeam } from "./bench.js";
import { firstSource, standsOn, workingWavelength } from "./foci.js";
import { across, along, axisOf, pointOn, turnDeg } from "./lines.js";

const APERTURE_RAYS = 33;
const APERTURE_ROUNDS = 4;
const ABERRATION_RAYS = 20;

const noReport = (reason) => ({ reason, eflMm: null, bflMm: null });

/** How far from the source its axis crosses a lens, or Infinity if it passes by. */
function distanceToLens(beam, lens) {
  const axis = axisOf(lens);
  const reach = -along(axis, beam.x, beam.y) / (beam.cos * axis.cos + beam.sin * axis.sin);
  const isHit =
    reach >= 0 && Math.abs(across(axis, ...pointOn(beam, reach))) <= lens.props.widthMm / 2;
  return isHit ? reach : Infinity;
}

/**
 * The lenses to report on, and the `origin` from which to look along their axis. That axis is the
 * first lens's own, since an object usually stands to one side of it.
 */
function findTrain(elements, source) {
  const lenses = elements.filter(({ kind, enabled }) => kind === "lens" && enabled);
  const crossedBy = (beam) =>
    lenses
      .map((lens) => ({ lens, reach: distanceToLens(beam, lens) }))
      .filter(({ reach }) => reach < Infinity)
      .sort((a, b) => a.reach - b.reach)
      .map(({ lens }) => lens);
  const [first] = crossedBy(axisOf(source));
  if (!first) return { lenses: [] };
  const isReversed = Math.abs(turnDeg(source.angleDeg, first.angleDeg)) > 90;
  const angleDeg = first.angleDeg + (isReversed ? 180 : 0);
  const axis = axisOf({ ...first, angleDeg });
  const [x, y] = pointOn(axis, along(axis, source.x, source.y));
  return {
    origin: { x, y, angleDeg },
    lenses: [...new Set([first, ...crossedBy({ ...axis, x, y })])],
  };
}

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

/**
 * The lenses on the first source's axis, measured by tracing them; docs/instruments.md names every
 * figure. Without a report, `reason` says why and the lengths are null. A telescope `isAfocal`: its
 * lengths are infinite, and it has an `angularMagnification` in place of the other figures.
 */
export function lensReport(givenElements, givenWavelengthNm) {
  const elements = givenElements.map(withDefaults);
  const wavelengthNm = givenWavelengthNm ?? workingWavelength(elements);
  const source = firstSource(elements);
  if (!source) return noReport("There is no light. Add a source, and aim it at a lens.");
  const { origin, lenses } = findTrain(elements, source);
  const nameOf = (element) => elementName(element, elements);
  if (lenses.length === 0) {
    return noReport(`No lens stands on the axis of ${nameOf(source)}. Put one in front of it.`);
  }
  const axis = axisOf(origin);
  const askew = lenses.find((lens) => !standsOn(axis, lens));
  if (askew) {
    return noReport(
      `${nameOf(askew)} is tilted or off the axis of ${nameOf(lenses[0])}. Line them up.`,
    );
  }

  const present = elements.filter(({ enabled }) => enabled);
  const isStop = ({ kind, props }) => kind === "slit" && props.count === 1 && !diffracts(props);
  const bench = createBench(origin, {
    lenses,
    glass: present.filter(isGlass),
    stops: present.filter((element) => isStop(element) && standsOn(axis, element)),
  });
  const forward = paraxialFocus(bench, wavelengthNm);
  const backward = paraxialFocus(reversed(bench), wavelengthNm);
  if (!forward || !backward) {
    return noReport("Something among the lenses turns light off their axis. Move it away.");
  }

  const { eflMm, bflMm } = forward;
  const common = {
    reason: null,
    lensIds: lenses.map(({ id }) => id),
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
