// What each kind of sheet does to the run's current ray.
import { isInBand } from "./absorption.js";
import { partIntoWaves, reflect } from "./faces.js";
import { IndexSurface } from "./IndexSurface.js";
import { PERFECT_CONDUCTOR, polarize, retard } from "./polarization.js";

const waves = new IndexSurface();

function reflectAsMetal(ray, hit) {
  reflect(ray, hit);
  PERFECT_CONDUCTOR.applyTo(ray);
}

export function meetDetector(run, hit) {
  const { ray } = run;
  run.readings[hit.surface.part.index] += ray.intensity * ray.weight;
  run.lastDetector = hit.surface.part;
  run.absorb(ray, 0);
}

export function meetMirror(run, hit) {
  const { ray } = run;
  const { reflectance, opaqueBack } = hit.surface.part.props;
  if (opaqueBack || reflectance === 1) {
    run.absorb(ray, reflectance);
    reflectAsMetal(ray, hit);
  } else {
    run.twin.copy(ray).intensity *= 1 - reflectance;
    ray.intensity *= reflectance;
    reflectAsMetal(ray, hit);
    run.keepBrighter();
  }
}

/** tan θ′ = tan θ − v/f, from either side. */
export function meetIdealLens({ ray }, hit) {
  const { ux, uy, part } = hit.surface;
  const onward = hit.cos;
  const sideways = ray.dy * ux - ray.dx * uy - (onward * hit.v) / part.props.idealFocalMm;
  const scale = 1 / Math.sqrt(onward * onward + sideways * sideways);
  ray.dx = (onward * hit.nx - sideways * uy) * scale;
  ray.dy = (onward * hit.ny + sideways * ux) * scale;
}

export function meetFilter(run, hit) {
  const { ray } = run;
  const { props } = hit.surface.part;
  if (!isInBand(props.passBandNm, ray.wavelengthNm)) {
    if (props.dichroic) reflectAsMetal(ray, hit);
    else run.absorb(ray, 0);
    return;
  }
  run.absorb(ray, props.transmittance);
  if (props.mode === "band") return;

  const isInCrystal = ray.medium.crystal !== null;
  const tangential = isInCrystal ? waves.setFor(ray, hit).tangentialOf(ray) : 0;
  const axisDeg = hit.isFromBehind ? -props.axisDeg : props.axisDeg;
  if (props.mode === "polarizer") run.absorb(ray, polarize(ray, axisDeg));
  else retard(ray, axisDeg, props.retardanceDeg);
  if (isInCrystal) partIntoWaves(run, hit, tangential);
}
