// What mirrors, ideal lenses and filters do to a ray.
import { idealLensSideways, isInBand } from "../laws/sheets.js";
import { partIntoWaves } from "./crystals.js";
import { reflect } from "./faces.js";
import { ONWARD } from "./IndexSurface.js";
import { PERFECT_CONDUCTOR, polarize, retard } from "./polarization.js";

// A lossless splitter must put a quarter of a wave between its two outputs, or it would make power.
const SPLITTER_PHASE = Math.PI / 2;

export function meetMirror(run, ray, hit) {
  const { reflectance, opaqueBack } = hit.surface.part.props;
  if (opaqueBack || reflectance === 1) {
    run.absorb(ray, reflectance);
    reflect(run, ray, hit, PERFECT_CONDUCTOR);
  } else {
    const onward = run.twin.copy(ray);
    onward.dim(1 - reflectance);
    onward.delay(SPLITTER_PHASE);
    ray.dim(reflectance);
    reflect(run, ray, hit, PERFECT_CONDUCTOR);
    run.keepBrighter();
  }
}

export function meetIdealLens(ray, hit) {
  const { ux, uy, part } = hit.surface;
  const onward = hit.cos;
  const before = ray.dy * ux - ray.dx * uy;
  const sideways = idealLensSideways(before, onward, hit.v, part.props.idealFocalMm);
  const scale = 1 / Math.sqrt(onward * onward + sideways * sideways);
  ray.dx = (onward * hit.nx - sideways * uy) * scale;
  ray.dy = (onward * hit.ny + sideways * ux) * scale;
}

function meetPolarizer(run, ray, axisDeg) {
  const { intensity } = ray;
  polarize(ray, axisDeg);
  run.power.absorbed += (intensity - ray.intensity) * ray.weight;
}

export function meetFilter(run, ray, hit) {
  const { props } = hit.surface.part;
  if (!isInBand(props.passBandNm, ray.wavelengthNm)) {
    if (props.dichroic) reflect(run, ray, hit, PERFECT_CONDUCTOR);
    else run.absorb(ray, 0);
    return;
  }
  run.absorb(ray, props.transmittance);
  if (props.mode === "band") return;

  const isInCrystal = ray.medium.crystal !== null;
  const tangential = isInCrystal ? run.waves.setFor(ray, hit).tangentialOf(ray) : 0;
  const axisDeg = hit.isFromBehind ? -props.axisDeg : props.axisDeg;
  if (props.mode === "polarizer") meetPolarizer(run, ray, axisDeg);
  else retard(ray, axisDeg, props.retardanceDeg);
  if (isInCrystal) partIntoWaves(run, ray, hit, tangential, ONWARD);
}
