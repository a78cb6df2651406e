import {
  distance,
  dot,
  gapToRun,
  headingDeg,
  legsOf,
  midpoint,
  minus,
  remainder,
  turnDeg,
} from "../../basics/index.js";
import { placesOf } from "../setupShapes.js";
import { advised, RIGHT, wrongBecause } from "../verdicts.js";
import { isDrawn, lineOf } from "./lines.js";

const LINE_NEAR = 0.12;
const LEAST_TURN_DEG = 2;
const REFRACTIONS = ["towardsNormal", "awayFromNormal"];

const headingsOf = (target, points) =>
  legsOf(lineOf(target, points).corners).map((leg) => headingDeg(...leg));

/** A normal or a plain line has no sense, so it is the same after half a turn. */
const agree = ({ part, within }, a, b) =>
  Math.abs(remainder(a - b, ["normal", "line"].includes(part.kind) ? 180 : 360)) <= within;

/** Whether drawn points say the same as those of a `model` answer. */
function matches(target, points, model) {
  if (target.form === "legs") {
    const drawn = headingsOf(target, points);
    return headingsOf(target, model).every((heading, leg) => agree(target, drawn[leg], heading));
  }
  if (target.centre) {
    const [drawnMm, modelMm] = [points[0], model[0]].map((it) => distance(target.centre, it));
    return Math.abs(drawnMm - modelMm) <= target.within;
  }
  if (target.part.kind !== "line")
    return model.every((point, i) => points[i] && distance(point, points[i]) <= target.within);
  const [middle, run] = [midpoint(...points), [model[0], model.at(-1)]];
  return (
    agree(target, headingDeg(...points), headingDeg(...run)) &&
    gapToRun(middle, run) <= LINE_NEAR * target.spanMm
  );
}

function adviceOnLegs(target, points) {
  const { headings, advice, arrivalDeg } = target;
  const drawn = headingsOf(target, points);
  const leg = headings.findIndex((heading, i) => !agree(target, drawn[i], heading));
  if (leg < 0 || !REFRACTIONS.includes(advice[leg])) return advice[leg];
  const [made, needed] = [drawn[leg], headings[leg]].map((heading) =>
    turnDeg(headings[leg - 1] ?? arrivalDeg, heading),
  );
  const isRightWay = made * Math.sign(needed) > LEAST_TURN_DEG;
  if (!isRightWay) return advice[leg];
  return Math.abs(made) < Math.abs(needed) ? "turnsMore" : "turnsLess";
}

function adviceOnImage({ right: [tip], foot, isReal }, [point]) {
  const isFlipped = foot && dot(minus(point, foot), minus(tip, foot)) < 0;
  if (isFlipped) return "imageSide";
  return isReal ? "realImage" : "virtualImage";
}

/** An id under `steps:feedback`, or nothing if the points are right. */
function adviceOn(target, points) {
  const { form, part, right } = target;
  if (form === "legs") return adviceOnLegs(target, points);
  if (matches(target, points, right)) return null;
  if (part.kind === "image") return adviceOnImage(target, points);
  return part.kind === "arrow" && matches(target, points, [right[1], right[0]])
    ? "backwards"
    : part.kind;
}

/** The Verdict on one part. A listed mistake comes first, then the part's own feedback, then ours. */
export function markPart(target, points, elements) {
  if (!isDrawn(target, points)) return advised("unfinished");
  const advice = adviceOn(target, points);
  if (!advice) return RIGHT;
  const isMade = (mistake) => {
    const model = placesOf(mistake.points, elements);
    return model && matches(target, points, model);
  };
  const { say } = target.part.mistakes.find(isMade) ?? target.part;
  return say ? wrongBecause(say) : advised(advice);
}
