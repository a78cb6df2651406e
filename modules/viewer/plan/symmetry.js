import { cosDeg, sinDeg, toLocal, toWorld } from "../../basics/index.js";
import { entryFor, hasOpenings, isObject, sendsBundle } from "../../kinds/index.js";

const PARALLEL_WITHIN = 1e-4;
const CENTRED_WITHIN_MM = 0.005;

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

/**
 * Decides, source by source, whose light may be turned about its axis into a cone. Stray light has
 * no say, and is turned only as far as it keeps the symmetry.
 * `isTurned(ray)` says so of one ray. `parts` maps each element in a cone, its source included,
 * to the cone's greatest `radius` there and to whether it `isCentred` on the axis.
 */
export function findCones(elements, rays) {
  const slits = elements.filter(hasOpenings);
  const bundled = rays
    .filter(({ isGlow, source }) => !isGlow && sendsBundle(source) && !isObject(source))
    .sort((a, b) => a.index - b.index)
    .map((ray) => ({ ray, meetings: meetingsOf(ray, slits) }));

  const sources = new Set(bundled.map(({ ray }) => ray.source));
  const symmetric = new Set();
  for (const { ray, meetings } of bundled) {
    if (meetings.every(actsAlike) && (!ray.parent || symmetric.has(ray.parent))) symmetric.add(ray);
    else if (!ray.isStray) sources.delete(ray.source);
  }

  const parts = new Map();
  for (const source of sources) {
    parts.set(source, { radius: source.props.beamWidthMm / 2, isCentred: true });
  }
  const main = bundled.filter(({ ray }) => sources.has(ray.source) && !ray.isStray);
  for (const { target, radius, at } of main.flatMap(({ meetings }) => meetings)) {
    if (radius >= (parts.get(target)?.radius ?? 0)) {
      parts.set(target, { radius, isCentred: at.isCentred });
    }
  }
  return { parts, isTurned: (ray) => sources.has(ray.source) && symmetric.has(ray) };
}
