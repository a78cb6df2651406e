import { RADIANS_PER_DEGREE, sinDeg } from "../basics/index.js";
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
  const c =
    face.n1 > face.n2 && angle("criticalAngle", Math.asin(face.n2 / face.n1) / RADIANS_PER_DEGREE);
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

/** Snell's law or the law of reflection, for a `face` as the engine's describeFace gives it. */
function surfaceWorking(face, { id = "surface", elementId = null, title = null } = {}) {
  const { notes = [], ...parts } = (face.isInterface ? refractionParts : reflectionParts)(face);
  return working({
    id,
    elementId,
    title: title ?? parts.equations[0].title,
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
  return (turned ?? ways.flat().slice(-1)).slice(0, MOST_SURFACES).map(({ face, element }, i) =>
    surfaceWorking(face, {
      id: `surface ${i}`,
      elementId: element.id,
      title: elementLabel(element, rays.elements),
    }),
  );
}
