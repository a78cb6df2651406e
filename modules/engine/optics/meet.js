import { ROLE } from "../../kinds/index.js";
import { ENDED, WAVE } from "../constants.js";
import { LAST } from "../scene/Part.js";
import { crossAnyFace, leaveCrystal } from "./faces.js";
import { crossGlassFace } from "./glass.js";
import { meetMirror } from "./mirrors.js";
import { meetFilter, meetIdealLens } from "./sheets.js";

const { APERTURE, BODY, DETECTOR, DIFFRACTOR, FILTER, IDEAL_LENS, MIRROR, SCREEN, WALL } = ROLE;
const { ABSORBED, BENT, DETECTED, ESCAPED, FACE, SHEET } = ENDED;
const { ISOTROPIC } = WAVE;

function isOpaque(run, ray, hit) {
  const { role, props } = hit.surface.part;
  if (role === MIRROR) return hit.isFromBehind && props.opaqueBack;
  if (role === DIFFRACTOR || role === APERTURE) return !run.passesPlate(ray, hit);
  return role === WALL;
}

function endingOnSheet(run, ray, hit) {
  if (hit.surface.part.takesReadings) return DETECTED;
  return isOpaque(run, ray, hit) ? ABSORBED : SHEET;
}

/** How the segment that ends at a hit ends, as an ENDED value. */
export function endingOf(run, ray, hit) {
  const { surface } = hit;
  if (surface === null) return ray.medium.isGraded ? BENT : ESCAPED;
  if (surface.isRim) return ABSORBED;
  return surface.isSheet ? endingOnSheet(run, ray, hit) : FACE;
}

function meetSheet(run, ray, hit) {
  const { role } = hit.surface.part;
  if (role === MIRROR) meetMirror(run, ray, hit);
  else if (role === FILTER) meetFilter(run, ray, hit);
  else if (role === IDEAL_LENS) meetIdealLens(ray, hit);
  else if (role === DIFFRACTOR || role === APERTURE) run.meetOpenings(ray, hit);
  else if (role === DETECTOR || role === SCREEN) run.detect(ray, hit);
  else throw new Error(`The tracer has no law for the role ${role}.`);
}

/** Whether what a part does to a ray owes nothing to where on a surface the ray lands. */
export function actsAlikeEverywhere({ role, mode, isAlone, changesLight, surfaces }) {
  if (!isAlone) return false;
  if (role === BODY) return !changesLight && surfaces.every(({ isFlat }) => isFlat);
  if (role === MIRROR) return mode === "flat";
  return (role === FILTER || role === SCREEN || role === DETECTOR) && surfaces.length === 1;
}

const isActive = ({ crystal }) => crystal !== null && crystal.isActive;

function meetFace(run, ray, hit) {
  const needsPhase = ray.s2 !== 0 || ray.s3 !== 0 || ray.jones !== null || hit.film !== null;
  if (needsPhase) crossAnyFace(run, ray, hit);
  else if (ray.medium.crystal === null && hit.beyond.crystal === null)
    crossGlassFace(run, ray, hit);
  else if (ray.wave === ISOTROPIC || isActive(ray.medium) || isActive(hit.beyond))
    crossAnyFace(run, ray, hit);
  else leaveCrystal(run, ray, hit);
}

/** Moves the run's current ray to the surface that it has hit, and lets that act on it. */
export function meet(run, ray, hit, ending) {
  const { surface } = hit;
  ray.x = hit.x;
  ray.y = hit.y;
  ray.surface = surface;
  ray.passed = ending === FACE ? LAST : surface.order;
  if (ending === FACE) meetFace(run, ray, hit);
  else if (ending === ABSORBED) run.absorb(ray, 0);
  else meetSheet(run, ray, hit);
}
