// The engine's laws, for rays that leave the board. A ray's direction is here in the surface's frame.
import { faceReflectance, idealLensSideways, refractedCosSquared } from "../../engine/index.js";

const { abs, sqrt } = Math;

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

const dot = (a, b) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];

const mixed = (p, a, q, b) => [p * a[0] + q * b[0], p * a[1] + q * b[1], p * a[2] + q * b[2]];

/** Stretches a vector by one factor along a medium's optic axis, and by another across it. */
const stretched = (vector, axis, along, across) =>
  mixed(across, vector, (along - across) * dot(axis, vector), axis);

/** Wave vectors lie on k·Mk = 1, with M as in docs/physics.md, and rays run along Mk. */
function indexSurfaceOf({ crystal }, index, { cos, sin }) {
  if (crystal === null) return { axis: [0, 0, 1], along: index * index, across: index * index };
  const [x, y, z] = crystal.axis;
  return {
    axis: [x * cos + y * sin, y * cos - x * sin, z],
    along: crystal.ordinaryN ** 2,
    across: crystal.extraordinaryN ** 2,
  };
}

/** For an extraordinary wave or a grating: the wave vector keeps its part along the surface. */
function matchWaves(ray, leg, tuning, i) {
  const { surface } = leg;
  const near = indexSurfaceOf(leg.medium, tuning.indices[i], surface);
  const far = indexSurfaceOf(leg.nextMedium, tuning.indices[i + 1], surface);
  const flowOf = (vector) => stretched(vector, far.axis, 1 / far.along, 1 / far.across);
  const [heading, normal] = [
    [ray.du, ray.dv, ray.dz],
    [ray.nu, ray.nv, ray.nz],
  ];
  const unscaled = stretched(heading, near.axis, near.along, near.across);
  const kick = surface.kickPerNm * tuning.wavelengthNm;
  const wave = mixed(1 / sqrt(dot(unscaled, heading)), unscaled, kick, [0, 1, 0]);

  const [flow, flowOfNormal] = [flowOf(wave), flowOf(normal)];
  const [a, b, c] = [dot(normal, flowOfNormal), dot(normal, flow), dot(wave, flow) - 1];
  const side = surface.reflects ? -surface.way : surface.way;
  const added = (side * sqrt(b * b - a * c) - b) / a;
  ray.setHeading(...mixed(1, flow, added, flowOfNormal));
  return !Number.isNaN(added);
}

/** Turns a ray at the end of leg `i`, at the height `v`. False if it cannot go on that way. */
export function bend(ray, leg, tuning, i, v) {
  const { surface } = leg;
  if (surface.focalMm !== 0) return focus(ray, surface, v);
  if (leg.needsWaves) return matchWaves(ray, leg, tuning, i);
  return refractOrReflect(ray, surface, tuning.ratios[i]);
}
