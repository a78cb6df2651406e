import { headingDeg } from "../../../../modules/basics/index.js";
import { dashedLine, nameAt, rulerAlong } from "../marks.js";
import { ALL_SYLLABI, BLUE, GREEN, RED } from "../parts.js";
import {
  CAMERA_BOUNDS,
  cameraBench,
  cameraQuestion,
  HOLE_RING,
  landingOf,
  objectBefore,
  raysThroughHole,
  smallLamp,
} from "./bench.js";

const LAMPS_X = -100;
const lampAt = (id, y, wavelengthsNm) =>
  smallLamp(id, {
    x: LAMPS_X,
    y,
    angleDeg: headingDeg([LAMPS_X, y], [0, 0]),
    spreadDeg: 14,
    wavelengthsNm,
  });
const LAMPS = [lampAt("red", 30, RED), lampAt("green", 0, GREEN), lampAt("blue", -30, BLUE)];
const THREE_LAMPS = cameraBench({ sources: LAMPS });

const HOLE_MARKS = [HOLE_RING, nameAt([20, 0], "hole")];

const spotOf = (id) => landingOf({ through: [0, 0] }, id);
const SPOTS_APART = ["-", spotOf("blue")[1], spotOf("red")[1]];
const spot = (id, levelY) => ({
  id,
  kind: "point",
  at: spotOf(id),
  mistakes: levelY ? [{ id: "level", points: [[100, levelY]] }] : [],
});

const CANDLE = { objectMm: 100, heightMm: 70 };
const candleThrough = (holeMm) => cameraBench({ sources: [objectBefore(CANDLE)], holeMm });
const CANDLE_NAME = nameAt([-100, 50], "candle");
const CANDLE_RAYS = [
  CANDLE_NAME,
  ...raysThroughHole(CANDLE).map((ray) => dashedLine(ray.from, landingOf(ray, "object"))),
];
const PICTURE = { kind: "picture", of: "screen", subject: "candle" };

const TIP_LANDS = ["centroid", "screen"];
const BLUR = ["litWidth", "screen"];

const QUESTION = cameraQuestion({ objectMm: 200, heightMm: 90, screenMm: 80 });
const { u, v, h, image } = QUESTION.figures;

export default {
  id: "pinhole-camera",
  syllabi: ALL_SYLLABI,
  cover: THREE_LAMPS,
  everyStep: { bounds: CAMERA_BOUNDS },
  steps: [
    {
      id: "three-lamps",
      kind: "draw",
      phase: "predict",
      scheme: THREE_LAMPS,
      marks: [...HOLE_MARKS, nameAt([100, 66], "screen")],
      reveal: { marks: [] },
      parts: [spot("green"), spot("red", 30), spot("blue", -30)],
    },
    {
      id: "candle",
      kind: "choose",
      phase: "predict",
      scheme: candleThrough(2),
      marks: [CANDLE_NAME, ...HOLE_MARKS],
      showsReadings: false,
      reveal: { instrument: PICTURE, marks: CANDLE_RAYS },
      right: "inverted",
      options: [
        { id: "round", holds: ["near", TIP_LANDS, 0, 2] },
        { id: "upright", holds: [">", TIP_LANDS, 2] },
        { id: "inverted", holds: ["<", TIP_LANDS, -2] },
      ],
    },
    {
      id: "why",
      kind: "choose",
      phase: "explain",
      scheme: THREE_LAMPS,
      right: "straight",
      options: [
        { id: "straight", holds: ["near", ["deviation", "red"], 0, 0.01] },
        { id: "turns", holds: [">", ["abs", ["deviation", "red"]], 0.01] },
        { id: "whole" },
      ],
    },
    {
      id: "wider-hole",
      kind: "choose",
      phase: "predict",
      scheme: candleThrough(2),
      light: "on",
      marks: CANDLE_RAYS,
      showsReadings: false,
      instrument: PICTURE,
      reveal: {
        scheme: candleThrough(8),
        controls: [{ of: "hole", set: "slitWidth", among: [2, 4, 8], label: "holeWidth" }],
      },
      right: "blurred",
      options: [
        { id: "larger", holds: ["<", TIP_LANDS, ["*", 1.1, ["before", TIP_LANDS]]] },
        { id: "blurred", holds: [">", BLUR, ["*", 2, ["before", BLUR]]] },
        { id: "sharper", holds: ["<", BLUR, ["before", BLUR]] },
      ],
    },
    {
      id: "move-the-screen",
      kind: "reach",
      phase: "measure",
      scheme: cameraBench({ sources: LAMPS, screenMm: 40, boxMm: 130 }),
      marks: [rulerAlong([LAMPS_X, -58], [0, -58], "u")],
      controls: [{ of: "screen", set: "x", range: [30, 130], step: 5, label: "holeToScreen" }],
      readouts: [{ value: SPOTS_APART, label: "imageHeight" }],
      figures: { h: ["mm", 60] },
      until: ["near", SPOTS_APART, 60, 1],
      solution: [100],
      mistakes: [
        { id: "small", when: ["<", SPOTS_APART, 60] },
        { id: "large", when: [">", SPOTS_APART, 60] },
      ],
    },
    {
      ...QUESTION,
      id: "calculate",
      value: image,
      mistakes: [
        { id: "inverted", value: ["*", h, ["/", u, v]] },
        { id: "sameSize", value: h },
      ],
    },
  ],
};
