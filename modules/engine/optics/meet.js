import { ENDED, TIE_MM } from "../constants.js";
import { diffractingWindowMm } from "../geometry/slits.js";
import { ROLE } from "../scene/Part.js";
import { crossCrystalFace } from "./crystals.js";
import { meetDiffractor } from "./diffraction.js";
import { crossGlassFace } from "./glass.js";
import { meetDetector, meetFilter, meetIdealLens, meetMirror } from "./sheets.js";

const { APERTURE, BODY, DIFFRACTOR, FILTER, IDEAL_LENS, MIRROR, WALL } = ROLE;
const { ABSORBED, DETECTED, ESCAPED, FACE, SHEET } = ENDED;

function isOpaque(hit) {
  const { role, props } = hit.surface.part;
  if (role === BODY) return hit.surface.isRim;
  if (role === MIRROR) return hit.isFromBehind && props.opaqueBack;
  if (role === DIFFRACTOR) return Math.abs(hit.v) > diffractingWindowMm(props) / 2 + TIE_MM;
  return role === APERTURE || role === WALL;
}

/** Lets the surface of a hit act on the run's current ray. */
export function meet(run, hit) {
  const { role } = hit.surface.part;
  if (isOpaque(hit)) run.absorb(run.ray, 0);
  else if (role === BODY) {
    if (run.ray.medium.crystal === null && hit.beyond.crystal === null) crossGlassFace(run, hit);
    else crossCrystalFace(run, hit);
  } else if (role === MIRROR) meetMirror(run, hit);
  else if (role === FILTER) meetFilter(run, hit);
  else if (role === IDEAL_LENS) meetIdealLens(run, hit);
  else if (role === DIFFRACTOR) meetDiffractor(run, hit);
  else meetDetector(run, hit);
}

export function endingOf(hit) {
  if (hit.surface === null) return ESCAPED;
  const { isBody, takesReadings } = hit.surface.part;
  if (takesReadings) return DETECTED;
  if (isOpaque(hit)) return ABSORBED;
  return isBody ? FACE : SHEET;
}
