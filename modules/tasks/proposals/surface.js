// Reflection and refraction, at the first surface that a ray meets obliquely.
import {
  asinDeg,
  clamp,
  cosDeg,
  headingDeg,
  originOf,
  roundToDecimals,
  sinDeg,
  turnDeg,
} from "../../basics/index.js";
import { describeFace } from "../../engine/index.js";
import { isBlock, isIdealOptic, isMirror, isObject, isPrism, isScreen } from "../../kinds/index.js";
import { phrase } from "../../text/index.js";
import {
  choiceAmong,
  elementsMetBy,
  isPredictable,
  parameter,
  setting,
  tidyPoint,
} from "./topics.js";

const LEAST_INCIDENCE_DEG = 1;
const MOST_INCIDENCE_DEG = 85;
const SPEED_IN_VACUUM = 2.998;

const named = (name) => phrase(`quantities:names.${name}`);

/** A lone block or mirror counts even along its normal, since the source can be moved. */
function firstTurn({ source, ray }) {
  if (!ray || isObject(source)) return null;
  const met = elementsMetBy(ray);
  const isAlone = met.every((it) => it === met[0] || isScreen(it));
  let first = null;
  for (const [i, element] of met.entries()) {
    const face = describeFace(ray.rays, ray.landings[i]);
    const isPlain = (isBlock(element) || isMirror(element)) && !isIdealOptic(element);
    if (!face || !isPlain || !isPredictable(element)) break;
    if (face.incidenceDeg > LEAST_INCIDENCE_DEG) return { element, face, surface: i + 1 };
    first ??= { element, face, surface: 1 };
    if (isMirror(element)) break;
  }
  return isAlone ? first : null;
}

function swingAbout(source, face) {
  const fromDeg = roundToDecimals(headingDeg([0, 0], face.normal), 3);
  const most = Math.max(MOST_INCIDENCE_DEG, Math.ceil(face.incidenceDeg + 0.1));
  const isClockwise = turnDeg(fromDeg, headingDeg(originOf(face), originOf(source))) < -0.001;
  return {
    of: [source.id],
    set: "swing",
    about: tidyPoint(originOf(face)),
    fromDeg,
    range: isClockwise ? [-most, 0] : [0, most],
  };
}

const mirrorTopic = ({ at, deviation, drawn }) => ({
  facts: {
    reflection: { value: at("reflection"), from: ["incidence"], law: (i) => i },
    deviation: { ...deviation, from: ["incidence"], law: (i) => 180 - 2 * i },
  },
  questions: { reflectedRay: { kind: "draw", needs: ["incidence"], parts: drawn({ legs: 1 }) } },
});

function glassFacts({ element, face, at, deviation }) {
  // Into the material, or out of it.
  const power = face.n2 > face.n1 ? 1 : -1;
  const refracted = (i, n) => asinDeg(sinDeg(i) / n ** power);
  const index = setting(element, "refractiveIndex");
  const prism = {
    apexAngle: { value: parameter(element, "apexAngle") },
    deviation: {
      ...deviation,
      from: ["incidence", "index", "apexAngle"],
      law: (i, n, apex) => i + asinDeg(n * sinDeg(apex - refracted(i, n))) - apex,
    },
  };
  const slab = {
    thickness: { value: parameter(element, "thickness") },
    displacement: {
      value: at("displacement"),
      from: ["incidence", "index", "thickness"],
      law: (i, n, mm) => (mm * sinDeg(i - refracted(i, n))) / cosDeg(refracted(i, n)),
    },
  };
  return {
    index: {
      ...index,
      from: ["incidence", "refraction"],
      law: (i, r) => (sinDeg(i) / sinDeg(r)) ** power,
    },
    refraction: { value: at("refraction"), from: ["incidence", "index"], law: refracted },
    ...(isPrism(element) ? prism : slab),
    criticalAngle: {
      value: ["asin", ["/", 1, index.value]],
      label: named("criticalAngle"),
      from: ["index"],
      law: (n) => asinDeg(1 / n),
    },
    speed: {
      value: ["× 10⁸ m/s", ["/", SPEED_IN_VACUUM, index.value]],
      label: named("speed"),
      from: ["index"],
      law: (n) => 3 / n,
    },
  };
}

function glassQuestions({ source, face, at, drawn }) {
  const turn = ["-", at("incidence"), at("refraction")];
  // A ray that is drawn straight on must not pass.
  const within = clamp(Math.round(0.6 * Math.abs(face.incidenceDeg - face.refractionDeg)), 3, 10);
  const [red, violet] = [650, 420].map((wavelengthNm) => [
    "abs",
    ["deviation", source.id, { wavelengthNm }],
  ]);
  return {
    turn: {
      needs: ["incidence", "index"],
      ...choiceAmong({
        towardsNormal: [">", turn, 0.1],
        awayFromNormal: ["<", turn, -0.1],
        straightOn: ["near", turn, 0, 0.1],
        totalReflection: at("isTotallyReflected"),
      }),
    },
    colours:
      source.props.wavelengthsNm.length > 1 &&
      choiceAmong({
        red: [">", ["-", red, violet], 0.01],
        violet: [">", ["-", violet, red], 0.01],
        neitherColour: ["near", red, violet, 0.01],
      }),
    refractedRay: {
      kind: "draw",
      needs: ["incidence", "index"],
      when: ["or", at("isTotallyReflected"), [">", ["abs", turn], within]],
      parts: drawn({ legs: 2, within }),
    },
    critical: face.n1 > face.n2 && {
      kind: "reach",
      until: ["near", at("incidence"), at("criticalAngle"), 1],
    },
  };
}

/** @returns {?import("./topics.js").Topic} */
export function surfaceTopic(bench) {
  const turn = firstTurn(bench);
  if (!turn) return null;
  const [{ source }, { element, face, surface }] = [bench, turn];
  const at = (name) => (surface === 1 ? [name, source.id] : [name, source.id, { surface }]);
  const ray = { of: source.id, given: surface };
  const place = {
    ...{ ...turn, source, at },
    deviation: { value: ["abs", ["deviation", source.id]], label: named("deviation") },
    drawn: (more) => [
      { id: "normal", kind: "normal", ...ray, surface },
      { id: "ray", kind: "ray", ...ray, ...more },
    ],
  };
  const { facts, questions } = isMirror(element)
    ? mirrorTopic(place)
    : { facts: glassFacts(place), questions: glassQuestions(place) };
  const mover = swingAbout(source, face);
  const step = face.incidenceDeg > LEAST_INCIDENCE_DEG ? 3 : 10;
  return {
    facts: { incidence: { value: at("incidence"), control: mover, step }, ...facts },
    questions,
    mover,
    marks: [
      {
        kind: "dot",
        points: [["landingX", "landingY"].map((name) => [name, source.id, { surface }])],
      },
    ],
    overlays: { arrows: true, normals: true },
  };
}
