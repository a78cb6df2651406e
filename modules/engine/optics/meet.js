import { diffractingWindowMm, ROLE } from "../../kinds/index.js";
import { ENDED, TIE_MM } from "../constants.js";
import { crossAnyFace, leaveCrystal } from "./faces.js";
import { meetDiffractor } from "./diffraction.js";
import { crossGlassFace } from "./glass.js";
import { meetDetector, meetFilter, meetIdealLens, meetMirror } from "./sheets.js";

const { APERTURE, DIFFRACTOR, FILTER, IDEAL_LENS, MIRROR, WALL } = ROLE;
const { ABSORBED, DETECTED, ESCAPED, FACE, SHEET } = ENDED;

function isOpaque(hit) {
  const { role, props } = hit.surface.part;
  if (role === MIRROR) return hit.isFromBehind && props.opaqueBack;
  if (role === DIFFRACTOR) return Math.abs(hit.v) > diffractingWindowMm(props) / 2 + TIE_MM;
  return role === APERTURE || role === WALL;
}

/** Lets a sheet act on the run's current ray. */
export function meetSheet(run, hit) {
  const { role } = hit.surface.part;
  if (isOpaque(hit)) run.absorb(run.ray, 0);
  else if (role === MIRROR) meetMirror(run, hit);
  else if (role === FILTER) meetFilter(run, hit);
  else if (role === IDEAL_LENS) meetIdealLens(run, hit);
  else if (role === DIFFRACTOR) meetDiffractor(run, hit);
  else meetDetector(run, hit);
}

/** The same for a body's face or rim. */
export function meetBody(run, hit) {
  const { ray } = run;
  if (hit.surface.isRim) run.absorb(ray, 0);
  else if (ray.medium.crystal !== null) leaveCrystal(run, ray, hit);
  else if (ray.s2 !== 0 || ray.s3 !== 0 || hit.beyond.crystal !== null) crossAnyFace(run, ray, hit);
  else crossGlassFace(run, ray, hit);
}

export function endingOf(hit) {
  const { surface } = hit;
  if (surface === null) return ESCAPED;
  if (!surface.isSheet) return surface.isRim ? ABSORBED : FACE;
  if (surface.part.takesReadings) return DETECTED;
  return isOpaque(hit) ? ABSORBED : SHEET;
}
