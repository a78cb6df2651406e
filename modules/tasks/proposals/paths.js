// What can be asked of any scheme: where its light goes, and where it does not.
import { directionOf, originOf, plus, times, toWorld, turnDeg } from "../../basics/index.js";
import { headingOf } from "../../instruments/index.js";
import {
  isDetector,
  isObject,
  isScreen,
  isWall,
  sendsBundle,
  takesReadings,
} from "../../kinds/index.js";
import { rayOf } from "../../quantities/index.js";
import { phrase } from "../../text/index.js";
import {
  choiceAmong,
  elementsMetBy,
  gapTo,
  isPredictable,
  isQuickToRead,
  parameter,
  placeOf,
  stagesOf,
  tidyPoint,
} from "./topics.js";

const MOST_LEGS = 4;
const LEAST_TURN_DEG = 5;
// From the middle of a bundle toward its edge, where a lens or a mirror turns the light.
const OFF_CENTRE = 0.4;
const AHEAD_MM = 10;
const SHARP_WITHIN_MM = 2;

function pickOf(source) {
  if (isObject(source) || !sendsBundle(source)) return {};
  const { spreadDeg, beamWidthMm } = source.props;
  const heading = source.angleDeg + OFF_CENTRE * Math.min(spreadDeg, 40);
  const through =
    spreadDeg > 0 && beamWidthMm === 0
      ? plus(originOf(source), times(directionOf(heading), AHEAD_MM))
      : toWorld(source, [AHEAD_MM, spreadDeg > 0 ? 0 : OFF_CENTRE * beamWidthMm]);
  return { through: tidyPoint(through) };
}

function pathQuestion(source, elements) {
  const pick = pickOf(source);
  const ray = rayOf(source, elements, pick);
  if (!ray || !elementsMetBy(ray).every(isPredictable)) return null;
  const [first, ...later] = ray.path.slice(0, MOST_LEGS + 1).map((i) => headingOf(ray.rays, i));
  const turn = Math.max(...later.map((heading) => Math.abs(turnDeg(first, heading))));
  if (turn < LEAST_TURN_DEG) return null;
  const within = Math.min(6, Math.round(0.6 * turn));
  return {
    kind: "draw",
    parts: [{ id: "ray", kind: "ray", of: source.id, ...pick, given: 1, legs: MOST_LEGS, within }],
  };
}

function shareQuestion(detector) {
  const share = ["intensity", detector.id];
  return {
    about: detector,
    ...choiceAmong({
      noLight: ["<", share, 0.005],
      underHalf: ["and", [">", share, 0.005], ["<", share, 0.45]],
      aboutHalf: ["near", share, 0.5, 0.05],
      overHalf: [">", share, 0.55],
    }),
  };
}

function focusQuestion(source, screen, elements) {
  const stage = stagesOf(source, elements).at(-1);
  if (!stage) return null;
  const [x, y, isReal] = ["imageX", "imageY", "isReal"].map((name) => [name, stage.elementId]);
  return {
    kind: "reach",
    about: screen,
    until: ["and", isReal, ["<", gapTo(screen, [x, y]), SHARP_WITHIN_MM]],
  };
}

/** @returns {import("./topics.js").Topic} */
export function pathTopic({ source, elements, overlays, hasHidden }) {
  const [screen, detector, goal] = [isScreen, isDetector, takesReadings].map((is) =>
    elements.find(is),
  );
  const isOneRay = !isObject(source) && !sendsBundle(source) && elements.every(isPredictable);
  return {
    readings: goal &&
      isQuickToRead(elements) && {
        ...(elements.some(isWall) && { shadowWidth: ["shadowWidth", goal.id] }),
        ...(screen && !isOneRay && { litWidth: ["litWidth", screen.id] }),
        intensity: ["intensity", goal.id],
      },
    overlays: { arrows: true, axis: overlays.axis },
    questions: {
      path: !hasHidden && pathQuestion(source, elements),
      share: !hasHidden && detector && shareQuestion(detector),
      focus: screen && focusQuestion(source, screen, elements),
      [goal === screen ? "hitScreen" : "hitDetector"]: goal &&
        isOneRay && {
          kind: "reach",
          about: goal,
          until: ["meets", source.id, { element: goal.id }],
        },
    },
  };
}

/** @returns {?import("./topics.js").Topic} */
export function shadowTopic({ source, elements }) {
  const [wall, screen] = [isWall, isScreen].map((is) => elements.find(is));
  if (!wall || !screen || !isQuickToRead(elements)) return null;
  const given = (name, value) => ({ [name]: { value, label: phrase(`tasks:labels.${name}`) } });
  return {
    facts: {
      ...given("objectHeight", parameter(wall, "length")),
      ...given("sourceToObject", gapTo(wall, placeOf(source))),
      ...given("sourceToScreen", gapTo(screen, placeOf(source))),
      shadow: {
        value: ["shadowWidth", screen.id],
        from: ["objectHeight", "sourceToObject", "sourceToScreen"],
        law: (height, near, far) => (height * far) / near,
      },
    },
  };
}
