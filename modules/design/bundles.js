// The light from one point of the object. Places in it are those of a Pupil of modules/imaging.
import { sunflower } from "../imaging/index.js";

/** A Pupil fits its stop only roughly, so rays are sent a little wider and the real edges cut them. */
const OVERFILL = 1.08;
const AIM = { firstStep: 0.01, within: 1e-11, mostTries: 12 };
const SCAN = { places: 41, halvings: 18 };

/** The place of the ray through the middle of the stop, by the secant method, or NaN. */
export function chiefOf(pupil, tuning, guess = 0) {
  const missAt = (x) => pupil.trace(x, 0, tuning, pupil.stop)?.edgeV[pupil.stop] ?? NaN;
  let [x, step, lastMiss] = [guess + AIM.firstStep, AIM.firstStep, missAt(guess)];
  for (let i = 0; i < AIM.mostTries && Math.abs(step) > AIM.within; i++) {
    const miss = missAt(x);
    step *= miss === lastMiss ? 0 : miss / (lastMiss - miss);
    x += step;
    lastMiss = miss;
  }
  return x;
}

/** Where those of `count` rays that get through land, as [v, z]. A short screen loses none. */
export function landingsOf(pupil, tuning, count) {
  const places = sunflower(count);
  const landings = [];
  for (let i = 0; pupil && i < places.length; i += 2) {
    const ray = pupil.trace(OVERFILL * places[i], OVERFILL * places[i + 1], tuning);
    if (ray?.isClear(pupil.path.edges.length - 1)) landings.push([ray.v, ray.z]);
  }
  return landings;
}

/** Like `isClear`, but blind to what stands in the middle of the beam, such as a telescope's flat. */
const isWithinRims = (ray, edges) =>
  edges.every(
    ({ blocks, isSquare, outerMm, zScale }, i) =>
      blocks || isSquare || ray.edgeV[i] ** 2 + (zScale * ray.edgeZ[i]) ** 2 <= outerMm ** 2,
  );

/**
 * The ellipse of a pupil that no rim cuts off: its `middle`, and its half widths `along` the board
 * and `across` it. Null if there is none.
 */
export function openPartOf(pupil, tuning) {
  function passes(x, y) {
    const ray = pupil.trace(x, y, tuning);
    return ray !== null && isWithinRims(ray, pupil.path.edges);
  }
  function edgeFrom(inside, side, isInside) {
    let [good, bad] = [inside, 2 * side];
    for (let i = 0; i < SCAN.halvings; i++) {
      const between = (good + bad) / 2;
      if (isInside(between)) good = between;
      else bad = between;
    }
    return good;
  }
  const places = Array.from({ length: SCAN.places }, (_, i) => (i % 2 ? i + 1 : -i) / SCAN.places);
  const inside = places.find((x) => passes(x, 0));
  if (inside === undefined) return null;
  const [low, high] = [-1, 1].map((side) => edgeFrom(inside, side, (x) => passes(x, 0)));
  const middle = (low + high) / 2;
  return { middle, along: (high - low) / 2, across: edgeFrom(0, 1, (y) => passes(middle, y)) };
}
