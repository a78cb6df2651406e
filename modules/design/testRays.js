// The few rays by which the optimiser judges a lens. Each bundle keeps its width, so that cutting off
// light never passes for a sharper image, and follows the stop as that moves.
import { chiefOf, openPartOf } from "./bundles.js";
import { NEAR_AXIS } from "./judge.js";

// Gauss–Legendre nodes and weights on [0, 1], for the square of a ring's radius.
const RINGS = {
  spheres: [[0.06943184, 0.17392742], [0.33000948, 0.32607258]],
  aspheres: [[0.03376524, 0.08566225], [0.16939531, 0.18038079], [0.38069041, 0.23395697]],
}; // prettier-ignore

/** So much of each bundle's width must still get past every rim. */
const KEPT = { onAxis: 0.98, offAxis: 0.8 };

/** Gaussian quadrature over half of the unit disc. The board mirrors the other half. */
function quadratureOf(halfOfRings) {
  const rings = halfOfRings.flatMap(([node, weight]) => [[node, weight], [1 - node, weight]]); // prettier-ignore
  const arms = halfOfRings.length + 1;
  return rings.flatMap(([node, weight]) =>
    Array.from({ length: arms }, (_, arm) => {
      const [radius, angle] = [Math.sqrt(node), (Math.PI * (arm + 0.5)) / arms];
      return { x: radius * Math.cos(angle), y: radius * Math.sin(angle), weight: weight / arms };
    }),
  );
}

/**
 * `test(field)` traces a changed Field of a TestedLens. It gives null if a ray is lost, and else:
 *   errors      whose squares add up to the square of the RMS spot radius
 *   reachesMm   for each of the path's edges, how far from its middle the light must be let through
 *   stopMm      the width of the axial bundle at the stop
 *   distortion  at the edge of the field
 */
export function createRayTest({ field, rows, parts, heightAt, wavelengthsNm }) {
  const { tuning } = field;
  const tunings = wavelengthsNm.map((nm) => field.path.tunedTo(nm));
  const places = quadratureOf(rows.some(({ asphere }) => asphere) ? RINGS.aspheres : RINGS.spheres);
  const scales = places.map(({ weight }) => Math.sqrt(weight / tunings.length / parts.length));
  const [near, ...bundles] = [NEAR_AXIS, ...parts].map((part) => {
    const pupil = field.pupilAt(heightAt(part));
    return { pupil, chief: chiefOf(pupil, tuning), ...openPartOf(pupil, tuning) };
  });

  function aimed({ pupil: first, chief: firstChief, middle, along, across }, path) {
    const pupil = first.moved(first.start, 0, 0, path);
    const chief = chiefOf(pupil, tuning, firstChief);
    const landing = pupil.trace(chief, 0, tuning)?.v;
    return { pupil, landing, middle: middle + chief - firstChief, along, across };
  }

  function addErrors(errors, { pupil, middle, along, across }) {
    const from = errors.length;
    let centroid = 0;
    for (const colour of tunings) {
      for (const { x, y, weight } of places) {
        const ray = pupil.trace(middle + along * x, across * y, colour);
        if (!ray) return false;
        errors.push(ray.v, ray.z);
        centroid += (weight * ray.v) / tunings.length;
      }
    }
    for (let i = from, place = 0; i < errors.length; i += 2, place++) {
      const scale = scales[place % scales.length];
      errors[i] = scale * (errors[i] - centroid);
      errors[i + 1] *= scale;
    }
    return true;
  }

  const rimsOf = ({ pupil, middle, along }, part) =>
    [-part, part].map((x) => Array.from(pupil.trace(middle + along * x, 0, tuning)?.edgeV ?? []));

  return function test({ path }) {
    const lights = bundles.map((bundle) => aimed(bundle, path));
    const errors = [];
    if (!lights.every((light) => addErrors(errors, light))) return null;
    const rims = lights.flatMap((light, i) => rimsOf(light, i === 0 ? KEPT.onAxis : KEPT.offAxis));
    if (rims.some(({ length }) => length === 0)) return null;
    const scaleAt = ({ landing }, part) => (landing - lights[0].landing) / heightAt(part);
    const { stop } = near.pupil;
    return {
      errors,
      reachesMm: path.edges.map((_, i) => Math.max(...rims.map((rim) => Math.abs(rim[i])))),
      stopMm: Math.abs(rims[1][stop] - rims[0][stop]),
      distortion:
        parts.length > 1
          ? scaleAt(lights.at(-1), 1) / scaleAt(aimed(near, path), NEAR_AXIS) - 1
          : 0,
    };
  };
}
