import { asinDeg, sinDeg } from "../basics/index.js";
import { findIncidences } from "../instruments/index.js";
import { elementLabel } from "../kinds/index.js";
import { phrase } from "../text/index.js";
import { equation, over, quantity, TIMES, working } from "./working.js";

const MOST_SURFACES = 6;
const ALONG_NORMAL_DEG = 1e-3;
const OBEYS_WITHIN = 5e-5;

/** Rounding leaves a ray along the normal a tiny angle, which four digits would show. */
const angle = (id, degrees) => quantity(id, degrees < ALONG_NORMAL_DEG ? 0 : degrees, "deg");

function outcomeOf({ n1, n2, incidenceDeg, refractionDeg }) {
  if (refractionDeg === null) return "totalReflection";
  if (incidenceDeg < ALONG_NORMAL_DEG) return "alongNormal";
  if (n1 === n2) return "sameIndex";
  return n2 > n1 ? "towardsNormal" : "awayFromNormal";
}

function reflectionParts({ incidenceDeg }) {
  const [i, r] = [angle("incidence", incidenceDeg), angle("reflection", incidenceDeg)];
  return {
    equations: [equation("reflection", r, "=", i)],
    quantities: [i, r],
    highlights: [i],
    verdict: phrase("textbook:outcomes.reflected"),
  };
}

function refractionParts(face) {
  const [n1, n2] = [quantity("firstIndex", face.n1), quantity("secondIndex", face.n2)];
  const i = angle("incidence", face.incidenceDeg);
  const r = face.refractionDeg !== null && angle("refraction", face.refractionDeg);
  const c = face.n1 > face.n2 && angle("criticalAngle", asinDeg(face.n2 / face.n1));
  const beyond = r ? ["=", n2, TIMES, "sin", r] : [">", n2];
  return {
    equations: [
      equation("snell", n1, TIMES, "sin", i, ...beyond),
      c && equation("criticalAngle", "sin", c, "=", over(n2, n1)),
    ],
    quantities: [n1, n2, i, r, c],
    highlights: [c],
    verdict: phrase(`textbook:outcomes.${outcomeOf(face)}`),
    notes: [!r && phrase("textbook:notes.totalReflection")],
  };
}

/** Snell's law or the law of reflection, for the Incidence at an `index` along a ray. */
function surfaceWorking(rays, { face, element, segment, point, angles }, index) {
  const isLeaving = rays.elements[rays.medium[segment]] === element;
  const basis = { law: "surface", point, side: Math.sign(angles[0].turnDeg) || 1, isLeaving };
  const { notes = [], ...parts } = (face.isInterface ? refractionParts : reflectionParts)(face);
  return working({
    id: `surface ${index}`,
    elementId: element.id,
    title: elementLabel(element, rays.elements),
    // The angles at later surfaces follow from the first.
    ...(index === 0 && { basis }),
    ...parts,
    notes: [...notes, phrase("textbook:notes.fromNormal")],
  });
}

/** An extraordinary ray in a crystal does not. */
const obeysSnell = ({ n1, n2, incidenceDeg, refractionDeg }) =>
  refractionDeg === null ||
  Math.abs(n1 * sinDeg(incidenceDeg) - n2 * sinDeg(refractionDeg)) < OBEYS_WITHIN;

const isOblique = ({ face }) => face.incidenceDeg >= ALONG_NORMAL_DEG;

/** A Working for each surface that turns one ray: the first ray that any surface turns. */
export function surfaceWorkings(rays) {
  const ways = findIncidences(rays).map((way) => way.filter(({ face }) => obeysSnell(face)));
  const turned = ways.find((way) => way.some(isOblique))?.filter(isOblique);
  return (turned ?? ways.flat().slice(-1))
    .slice(0, MOST_SURFACES)
    .map((incidence, i) => surfaceWorking(rays, incidence, i));
}
