// What ideal lenses and filters do to a ray.
import { idealLensSideways, isSelected } from "../laws/sheets.js";
import { partIntoWaves } from "./crystals.js";
import { crossAnyFace, reflect } from "./faces.js";
import { ONWARD } from "./IndexSurface.js";
import { PERFECT_CONDUCTOR, polarize, retard } from "./polarization.js";

/** Turns a ray as a flat sheet does that images perfectly. */
export function focusRay(ray, hit, focalMm) {
  const { ux, uy, part } = hit.surface;
  const onward = hit.cos;
  const before = ray.dy * ux - ray.dx * uy;
  const sideways = idealLensSideways(before, onward, part.heightOf(hit), focalMm);
  const scale = 1 / Math.sqrt(onward * onward + sideways * sideways);
  ray.dx = (onward * hit.nx - sideways * uy) * scale;
  ray.dy = (onward * hit.ny + sideways * ux) * scale;
}

export const meetIdealLens = (ray, hit) => focusRay(ray, hit, hit.surface.part.props.idealFocalMm);

/** A film that lies on a face is a coating, and acts with that face when its turn comes. */
function meetFilm(run, ray, hit) {
  const behind = run.scene.mediumAhead({ x: hit.x, y: hit.y, dx: hit.nx, dy: hit.ny });
  if (behind !== ray.medium) return;
  hit.film = hit.surface.part.props;
  hit.beyond = behind;
  crossAnyFace(run, ray, hit);
}

function meetPolarizer(run, ray, axisDeg) {
  const { intensity } = ray;
  polarize(ray, axisDeg);
  run.power.absorbed += (intensity - ray.intensity) * ray.weight;
}

export function meetFilter(run, ray, hit) {
  const { props } = hit.surface.part;
  if (!isSelected(props.passBandNm, props.invertBand, ray.wavelengthNm)) {
    if (props.dichroic) reflect(run, ray, hit, PERFECT_CONDUCTOR);
    else run.absorb(ray, 0);
    return;
  }
  run.absorb(ray, props.transmittance);
  if (props.mode === "film") meetFilm(run, ray, hit);
  else if (props.mode !== "band") changePolarization(run, ray, hit, props);
}

function changePolarization(run, ray, hit, props) {
  const isInCrystal = ray.medium.crystal !== null;
  const tangential = isInCrystal ? run.waves.setFor(ray, hit).tangentialOf(ray) : 0;
  const axisDeg = hit.isFromBehind ? -props.axisDeg : props.axisDeg;
  if (props.mode === "polarizer") meetPolarizer(run, ray, axisDeg);
  else retard(ray, axisDeg, props.retardanceDeg);
  if (isInCrystal) partIntoWaves(run, ray, hit, tangential, ONWARD);
}
