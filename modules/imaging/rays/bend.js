// The engine's laws, for rays that leave the board. A ray's direction is here in the surface's frame.
import { faceReflectance, idealLensSideways, refractedCosSquared } from "../../engine/index.js";

const { abs, sqrt } = Math;

const UPRIGHT = [0, 0, 1];

function focus(ray, { focalMm, reflects }, v) {
  const { du, dv, dz } = ray;
  ray.setHeading(
    reflects ? -du : du,
    idealLensSideways(dv, abs(du), v, focalMm),
    idealLensSideways(dz, abs(du), ray.z, focalMm),
  );
  return true;
}

function refractOrReflect(ray, { reflects, isBare, way }, ratio) {
  const { nu, nv, nz } = ray;
  const cos1 = way * (ray.du * nu + ray.dv * nv + ray.dz * nz);
  const cos2 = sqrt(refractedCosSquared(ratio, cos1));
  if (isBare && cos2 > 0) {
    const reflectance = faceReflectance(ratio, cos1, cos2);
    ray.weight *= reflects ? reflectance : 1 - reflectance;
  }
  const kept = reflects ? 1 : ratio;
  const added = way * (reflects ? -2 * cos1 : cos2 - ratio * cos1);
  ray.du = kept * ray.du + added * nu;
  ray.dv = kept * ray.dv + added * nv;
  ray.dz = kept * ray.dz + added * nz;
  return reflects || cos2 > 0;
}

/** A medium's optic axis in a surface's frame, and its indices squared along and across that axis. */
function indexSurfaceOf({ crystal }, index, { cos, sin }) {
  const axis = crystal?.axis ?? UPRIGHT;
  return {
    u: axis[0] * cos + axis[1] * sin,
    v: axis[1] * cos - axis[0] * sin,
    z: axis[2],
    along: index ** 2,
    across: (crystal?.extraordinaryN ?? index) ** 2,
  };
}

/**
 * For an extraordinary wave or a grating. Wave vectors lie on k·Mk = 1, with M as in docs/reference/physics.md,
 * and keep their part along the surface. Rays run along Mk.
 */
function matchWaves(ray, { surface, medium, nextMedium }, tuning, i) {
  const { du, dv, dz, nu, nv, nz } = ray;
  const near = indexSurfaceOf(medium, tuning.indices[i], surface);
  const onAxis = du * near.u + dv * near.v + dz * near.z;
  const leaning = (near.along - near.across) * onAxis;
  const scale = 1 / sqrt(near.across + leaning * onAxis);
  const ku = scale * (near.across * du + leaning * near.u);
  const kv =
    scale * (near.across * dv + leaning * near.v) + surface.kickPerNm * tuning.wavelengthNm;
  const kz = scale * (near.across * dz + leaning * near.z);

  // M is here multiplied by `across`, which leaves 1 and an `excess` along the optic axis.
  const far = indexSurfaceOf(nextMedium, tuning.indices[i + 1], surface);
  const excess = far.across / far.along - 1;
  const waveOnAxis = ku * far.u + kv * far.v + kz * far.z;
  const normalOnAxis = nu * far.u + nv * far.v + nz * far.z;
  const a = 1 + excess * normalOnAxis * normalOnAxis;
  const b = ku * nu + kv * nv + kz * nz + excess * normalOnAxis * waveOnAxis;
  const c = ku * ku + kv * kv + kz * kz + excess * waveOnAxis * waveOnAxis - far.across;
  const side = surface.reflects ? -surface.way : surface.way;
  const added = (side * sqrt(b * b - a * c) - b) / a;
  const walk = excess * (waveOnAxis + added * normalOnAxis);
  ray.setHeading(
    ku + added * nu + walk * far.u,
    kv + added * nv + walk * far.v,
    kz + added * nz + walk * far.z,
  );
  return !Number.isNaN(added);
}

/** Turns a ray at the end of leg `i`, at the height `v`. False if it cannot go on that way. */
export function bend(ray, leg, tuning, i, v) {
  const { surface } = leg;
  if (surface.focalMm !== 0) return focus(ray, surface, v);
  if (leg.needsWaves) return matchWaves(ray, leg, tuning, i);
  return refractOrReflect(ray, surface, tuning.ratios[i]);
}
