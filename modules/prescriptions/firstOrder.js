import { curveOf, indexOf, SURFACE } from "./surfaces.js";

/** A paraxial ray's heights, and its height and reduced slope at the last surface. */
function followParaxial({ surfaces, objectSubstance }, nm, height, slope) {
  let index = indexOf(objectSubstance, nm);
  const ray = { height, reduced: index * slope, atStop: height, heights: [] };
  surfaces.forEach((surface, i) => {
    const { role, substance, focalMm } = surface;
    ray.heights.push(ray.height);
    if (surface.isStop) ray.atStop = ray.height;
    if (role !== SURFACE.BREAK && role !== SURFACE.IMAGE) {
      const next = role === SURFACE.MIRROR ? -index : Math.sign(index) * indexOf(substance, nm);
      const bend = curveOf(surface).curvature + 2 * (surface.asphere?.[0] ?? 0);
      ray.reduced -= ray.height * (focalMm ? 1 / focalMm : (next - index) * bend);
      index = next;
    }
    if (i < surfaces.length - 1) ray.height += (surface.thicknessMm * ray.reduced) / index;
  });
  return { ...ray, slope: ray.reduced / index };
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
  const follow = (height, slope) => followParaxial(prescription, nm, height, slope);
  const [level, tilted] = [follow(1, 0), follow(0, 1)];
  const { objectMm } = prescription;
  const unit = objectMm === Infinity ? { height: 1, slope: 0 } : { height: objectMm, slope: 1 };
  const { atStop, heights, height, slope, reduced } = follow(unit.height, unit.slope);
  return {
    focalMm: -1 / level.reduced,
    pupilMm: tilted.atStop / level.atStop,
    unit,
    atStop,
    heights,
    convergence: reduced,
    defocusMm: -height / slope,
  };
}
