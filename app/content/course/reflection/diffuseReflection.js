import { cosDeg } from "../../../../modules/basics/index.js";
import { nameAt } from "../marks.js";
import {
  aimedAt,
  along,
  BLUE,
  detector,
  eyeLookingAt,
  GREEN,
  mirror,
  past,
  preset,
  RED,
} from "../parts.js";
import { INCIDENCE, MIDDLE, REFLECTION } from "./bench.js";

const GLOW = { light: "glow", brightness: 0.6 };

const level = (id, fields) => mirror(id, { angleDeg: -90, opaqueBack: true, ...fields });

const DETECTORS = Object.entries({ a: 110, b: 78, c: 45 });
const surface = (roughness) => ({
  elements: [
    preset("laser", "laser", aimedAt(MIDDLE, -45, 76)),
    level("surface", { lengthMm: 130, roughness }),
    ...DETECTORS.map(([id, deg]) => detector(id, { ...past(MIDDLE, deg, 88), lengthMm: 26 })),
  ],
  overlays: GLOW,
});
const DETECTOR_NAMES = DETECTORS.map(([id, deg]) => nameAt(along(MIDDLE, deg, 101), id));
const [A, B, C] = DETECTORS.map(([id]) => [">", ["intensity", id], 0]);

const FACET = { widthMm: 40, tiltsDeg: [-20, 25, -10, 35, -25] };

/** Small mirrors, end to end. */
function facets() {
  let end = [-88, 0];
  return FACET.tiltsDeg.map((tiltDeg, i) => {
    const lengthMm = FACET.widthMm / cosDeg(tiltDeg);
    const [x, y] = along(end, tiltDeg, lengthMm / 2);
    end = along(end, tiltDeg, lengthMm);
    return level(`facet${i}`, { x, y, angleDeg: tiltDeg - 90, lengthMm });
  });
}

const laserAt = (x, id = "laser", wavelengthsNm = GREEN) =>
  preset("laser", id, { x, y: 64, angleDeg: -80, wavelengthsNm });

/** One for each of three facets, in colours that tell their rays apart. */
const PARALLEL_LASERS = [laserAt(-40, "red", RED), laserAt(0), laserAt(80, "blue", BLUE)];

const magnified = (lasers, normals = false) => ({
  elements: [...lasers, ...facets()],
  overlays: { arrows: true, normals },
});
const CLOSE_UP = [[-105, -35], [120, 110]]; // prettier-ignore

const DRIVER_SEES = [">", ["intensity", "driver"], 0];

export default {
  id: "diffuse-reflection",
  syllabi: ["gcse", "cbse10", "ap"],
  cover: surface(0.3),
  // prettier-ignore
  everyStep: { bounds: [[-100, -28], [105, 112]] },
  steps: [
    {
      id: "mirror",
      kind: "choose",
      phase: "predict",
      scheme: surface(0),
      light: "incident",
      marks: [...DETECTOR_NAMES, nameAt([0, -15], "mirror")],
      right: "onlyC",
      options: [
        { id: "onlyC", holds: ["and", C, ["not", ["or", A, B]]] },
        { id: "onlyB", holds: B },
        { id: "all", holds: ["and", A, B, C] },
      ],
    },
    {
      id: "paper",
      kind: "choose",
      phase: "predict",
      scheme: surface(1),
      light: "incident",
      marks: [...DETECTOR_NAMES, nameAt([0, -15], "paper")],
      right: "all",
      options: [
        { id: "none", holds: ["not", ["or", A, B, C]] },
        { id: "onlyC", holds: ["and", C, ["not", ["or", A, B]]] },
        { id: "all", holds: ["and", A, B, C] },
      ],
    },
    {
      id: "roughen",
      kind: "reach",
      phase: "observe",
      scheme: surface(0),
      marks: DETECTOR_NAMES,
      controls: [{ of: "surface", set: "roughness", range: [0, 1], step: 0.05 }],
      until: ["and", B, C, ["not", A]],
      solution: [0.4],
      mistakes: [
        { id: "rough", when: A, example: [0.9] },
        { id: "smooth", when: ["not", B], example: [0.1] },
      ],
    },
    {
      id: "facet",
      kind: "draw",
      phase: "predict",
      bounds: CLOSE_UP,
      scheme: magnified([laserAt(40)]),
      reveal: { scheme: magnified([laserAt(40)], true) },
      parts: [
        {
          id: "normal",
          kind: "normal",
          of: "laser",
          mistakes: [{ id: "vertical", points: [[51, 60]] }],
        },
        {
          id: "reflected",
          kind: "ray",
          of: "laser",
          mistakes: [{ id: "level", points: [[61, 64]] }],
        },
      ],
    },
    {
      id: "measure",
      kind: "table",
      phase: "measure",
      bounds: CLOSE_UP,
      scheme: magnified([laserAt(-80)], true),
      controls: [{ of: "laser", set: "x", range: [-80, 80], step: FACET.widthMm, label: "laser" }],
      rows: 3,
      columns: [
        { value: INCIDENCE, label: "i" },
        {
          value: REFLECTION,
          label: "r",
          isAsked: true,
          mistakes: [{ id: "betweenRays", value: ["+", INCIDENCE, REFLECTION] }],
        },
      ],
    },
    {
      id: "why",
      kind: "choose",
      phase: "explain",
      bounds: CLOSE_UP,
      scheme: magnified(PARALLEL_LASERS),
      right: "normals",
      options: [
        { id: "noLaw", holds: ["not", ["near", INCIDENCE, REFLECTION, 0.01]] },
        { id: "normals", holds: ["near", INCIDENCE, REFLECTION, 0.01] },
        { id: "ownLight" },
      ],
    },
    {
      id: "road",
      kind: "reach",
      bounds: [[-125, -28], [105, 122]], // prettier-ignore
      scheme: {
        elements: [
          preset("lamp", "headlamp", { x: -90, y: 55, angleDeg: -8, spreadDeg: 4, rayCount: 2 }),
          level("wet", { x: -25, lengthMm: 70 }),
          level("dry", { x: 55, lengthMm: 90, roughness: 1 }),
          eyeLookingAt("driver", [-88, 98], [20, 0], { lengthMm: 8 }),
        ],
        overlays: GLOW,
      },
      light: "incident",
      marks: [nameAt([-25, -15], "wet"), nameAt([55, -15], "dry"), nameAt([-64, 112], "driver")],
      controls: [{ of: "headlamp", set: "angle", range: [-58, -5], label: "headlamp" }],
      until: DRIVER_SEES,
      solution: [-22],
      mistakes: [
        { id: "wet", when: ["meets", "headlamp", { element: "wet" }], example: [-45] },
        { id: "misses", when: ["not", DRIVER_SEES], example: [-8] },
      ],
    },
  ],
};
