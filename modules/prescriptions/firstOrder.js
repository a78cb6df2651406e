import { curveOf, indexOf, SURFACE } from "./surfaces.js";

/** Each surface's `power` and the `index` behind it, which is negative where light runs backward. */
function refractionsOf({ surfaces, objectSubstance }, nm) {
  let index = indexOf(objectSubstance, nm);
  return surfaces.map((surface) => {
    const { role, substance, focalMm } = surface;
    if (role === SURFACE.BREAK || role === SURFACE.IMAGE) return { power: 0, index };
    const before = index;
    index = role === SURFACE.MIRROR ? -index : Math.sign(index) * indexOf(substance, nm);
    const bend = curveOf(surface).curvature + 2 * (surface.asphere?.[0] ?? 0);
    return { power: focalMm ? 1 / focalMm : (index - before) * bend, index };
  });
}

/** A paraxial ray's heights, and its height and reduced slope at the last surface. */
function followParaxial(surfaces, refractions, height, reduced) {
  const ray = { height, reduced, atStop: height, heights: [] };
  for (let i = 0; i < surfaces.length; i++) {
    const { power, index } = refractions[i];
    ray.heights.push(ray.height);
    if (surfaces[i].isStop) ray.atStop = ray.height;
    ray.reduced -= ray.height * power;
    if (i < surfaces.length - 1) ray.height += (surfaces[i].thicknessMm * ray.reduced) / index;
  }
  return ray;
}

/**
 * A prescription's paraxial figures, as if it were not folded:
 *   focalMm    in air
 *   pupilMm    how far behind the first surface the entrance pupil lies
 *   unit       `{height, slope}` at the first surface of some ray from the object's foot. The same
 *              ray has these `heights`, of which one is `atStop`, and leaves with a reduced slope of
 *              `convergence`
 *   defocusMm  from the last surface to the focus
 */
export function firstOrderOf(prescription, nm = prescription.wavelengthsNm[0]) {
  const { surfaces, objectMm, objectSubstance } = prescription;
  const [first, refractions] = [indexOf(objectSubstance, nm), refractionsOf(prescription, nm)];
  const follow = (height, slope) => followParaxial(surfaces, refractions, height, first * slope);
  const [level, tilted] = [follow(1, 0), follow(0, 1)];
  const unit = objectMm === Infinity ? { height: 1, slope: 0 } : { height: objectMm, slope: 1 };
  const { atStop, heights, height, reduced } = follow(unit.height, unit.slope);
  return {
    focalMm: -1 / level.reduced,
    pupilMm: tilted.atStop / level.atStop,
    unit,
    atStop,
    heights,
    convergence: reduced,
    defocusMm: -height / (reduced / (refractions.at(-1)?.index ?? first)),
  };
}
