import { cosDeg, sinDeg, toLocal, toWorld } from "../../basics/index.js";
import {
  entryFor,
  hasOpenings,
  hasOpticalAxis,
  isExtendedSource,
  isIris,
  isObject,
  sendsBundle,
} from "../../kinds/index.js";
import { depthNear, slantingCones } from "./slanting.js";

const PARALLEL_WITHIN = 1e-4;
const CENTRED_WITHIN_MM = 0.005;
const MOST_SLANTING_SOURCES = 8;
const WIDEST_CONE_DEG = 120;

/** How a part stands to a source's axis, for light that meets it `radius` from that axis. */
function standing(source, element, radius) {
  const tilt = element.angleDeg - source.angleDeg;
  const offset = Math.abs(toLocal(source, [element.x, element.y])[1]);
  return {
    isSquare: Math.abs(sinDeg(tilt)) < PARALLEL_WITHIN,
    isSideways: Math.abs(cosDeg(tilt)) < PARALLEL_WITHIN,
    isCentred: offset < CENTRED_WITHIN_MM,
    spans: (lengthMm) => offset + radius < lengthMm / 2 - CENTRED_WITHIN_MM,
  };
}

const centred = ({ isSquare, isCentred }) => isSquare && isCentred;

/** A flat plate has no axis of its own, so it need only catch the whole circle. */
const flat = (at, { lengthMm }) => at.isSquare && (at.isCentred || at.spans(lengthMm));

/** What is not listed never does. */
const ACTS_ALIKE_ALL_ROUND = {
  lens: centred,
  mirror: (at, props) => (props.curvatureMm || props.holeMm ? centred(at) : flat(at, props)),
  "mirror.grating": () => false,
  "mirror.path": () => false,
  "slit.wall": flat,
  "slit.aperture": (at, { count }) => count === 1 && centred(at),
  filter: flat,
  screen: flat,
  detector: flat,
  "medium.plain": (at, { shape, widthMm, thicknessMm }) =>
    shape === "box" && (at.isSquare ? at.spans(widthMm) : at.isSideways && at.spans(thicknessMm)),
};

/** The trace does not record where a ray goes through the opening of a slit. */
function passages({ from, to }, slits) {
  return slits.flatMap((slit) => {
    const [[u1, v1], [u2, v2]] = [toLocal(slit, from), toLocal(slit, to)];
    const v = v1 + ((v2 - v1) * u1) / (u1 - u2);
    const passes = u1 * u2 <= 0 && Math.abs(v) < slit.props.lengthMm / 2;
    return passes ? [{ target: slit, to: toWorld(slit, [0, v]) }] : [];
  });
}

const meetingsOf = (ray, slits) =>
  [ray, ...passages(ray, slits)]
    .filter(({ target }) => target)
    .map(({ target, to }) => {
      const radius = Math.abs(toLocal(ray.source, to)[1]);
      return { target, radius, at: standing(ray.source, target, radius) };
    });

const actsAlike = ({ target, at }) => entryFor(ACTS_ALIKE_ALL_ROUND, target)?.(at, target.props);

const isBundle = (source) =>
  isObject(source) ? source.props.objectRays === "fan" : sendsBundle(source);

/** Stray light has no say, and is turned only as far as it keeps the symmetry. */
function findSymmetry(bundled) {
  const sources = new Set(bundled.map(({ ray }) => ray.source).filter((it) => !isObject(it)));
  const symmetric = new Set();
  for (const { ray, meetings } of bundled) {
    if (meetings.every(actsAlike) && (!ray.parent || symmetric.has(ray.parent))) symmetric.add(ray);
    else if (!ray.isStray) sources.delete(ray.source);
  }
  return { sources, isTurned: (ray) => sources.has(ray.source) && symmetric.has(ray) };
}

/** Light that meets only flat things, as a ray box's does, reads best as a sheet. */
function sourcesThroughRoundParts(bundled) {
  const isRound = ({ target }) => hasOpticalAxis(target) || isIris(target);
  const through = bundled.filter(({ ray, meetings }) => !ray.fanRoot && meetings.some(isRound));
  return [...new Set(through.map(({ ray }) => ray.source))].filter(
    (source) => !isExtendedSource(source) && source.props.spreadDeg < WIDEST_CONE_DEG,
  );
}

/**
 * Decides, source by source, whose light is drawn as cones.
 *   isTurned(ray)   whether it can be turned about its source's axis
 *   slanting        the Stretches of the cones that cannot
 *   parts           each element in a cone, its source included, with the cone's greatest `radius`
 *                   there and whether it `isCentred` on it
 */
export function findCones(scene) {
  const slits = scene.elements.filter(hasOpenings);
  const bundled = scene.rays
    .filter(({ isGlow, source }) => !isGlow && isBundle(source))
    .sort((a, b) => a.index - b.index)
    .map((ray) => ({ ray, meetings: meetingsOf(ray, slits) }));
  const { sources, isTurned } = findSymmetry(bundled);
  const main = bundled.filter(({ ray }) => !ray.isStray);
  const lopsided = sourcesThroughRoundParts(main).filter((source) => !sources.has(source));
  const slanting = slantingCones(lopsided.slice(0, MOST_SLANTING_SOURCES), scene);
  const slants = new Set(slanting.map(({ source }) => source));

  const parts = new Map();
  function widen(element, radius, isCentred) {
    if (radius >= (parts.get(element)?.radius ?? 0)) parts.set(element, { radius, isCentred });
  }
  for (const source of [...sources, ...slants]) widen(source, source.props.beamWidthMm / 2, true);
  for (const { ray, meetings } of main) {
    for (const { target, radius, at } of meetings) {
      // Skew rays take an iris for a round hole, and a disc for a ball.
      const isRevolved = isIris(target) || target.props.shape === "disc";
      if (sources.has(ray.source)) widen(target, radius, at.isCentred);
      else if (slants.has(ray.source))
        widen(target, depthNear(slanting, ray.source, ray.to), isRevolved);
    }
  }
  return { parts, isTurned, slanting };
}
