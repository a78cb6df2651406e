import { nameAt, ringAt, rulerAlong } from "../marks.js";
import { parameter, preset, wall } from "../parts.js";
import {
  IMAGE_TIP,
  IS_SHARP,
  LENS_BOUNDS,
  LENS_SYLLABI,
  lensBench,
  MAGNIFICATION,
  PICTURE,
} from "./bench.js";

const LAYOUT = { objectMm: 120, focalMm: 48, objectRays: "fan" };
const CARD_MM = 100;
const OPEN_PLACE = [0, -42];

const LIGHT = ["intensity", "screen"];
const IS_DIMMER = ["and", IS_SHARP, ["near", LIGHT, 0.5, 0.4]];
const NEAR_POINT = parameter("eye", "nearPoint");
const [SEES, SEES_SHARPLY, SEEN_AT] = ["sees", "seesSharply", "apparentDistance"].map((name) => [
  name,
  "eye",
  { element: "lens" },
]);

const onScreen = (...others) => lensBench({ ...LAYOUT, screenMm: 80, others });
const coveredDownTo = (edgeMm) =>
  onScreen(wall("card", { x: -8, y: edgeMm + CARD_MM / 2, lengthMm: CARD_MM }));

const EYE_MM = 390;
const withEye = (screenMm) =>
  lensBench({
    ...LAYOUT,
    objectRays: "principal",
    screenMm,
    others: [preset("eye", "eye", { x: EYE_MM })],
    overlays: { axis: false },
  });
const IN_EYE = { ...PICTURE, of: "eye", isHeld: false };
const WITH_EYE = [[-135, -95], [435, 105]]; // prettier-ignore

const PROJECTOR = { objectMm: 70, focalMm: 42, heightMm: 20, screenMm: 105, objectRays: "fan" };

export default {
  id: "half-a-lens",
  syllabi: LENS_SYLLABI,
  cover: coveredDownTo(0),
  everyStep: { bounds: LENS_BOUNDS },
  steps: [
    {
      id: "cover-half",
      kind: "choose",
      phase: "predict",
      scheme: onScreen(),
      light: "on",
      instrument: PICTURE,
      reveal: { scheme: coveredDownTo(0) },
      right: "dimmer",
      options: [
        { id: "top" },
        { id: "bottom", holds: ["near", LIGHT, 0, 0.01] },
        { id: "dimmer", holds: IS_DIMMER },
      ],
    },
    {
      id: "cover-more",
      kind: "reach",
      phase: "observe",
      scheme: coveredDownTo(20),
      instrument: PICTURE,
      controls: [{ of: "card", set: "y", range: [10, 90], step: 5, label: "cardHeight" }],
      readouts: [{ value: LIGHT, label: "lightOnScreen" }],
      until: ["<", LIGHT, 0.25],
      solution: [20],
      mistakes: [{ id: "more", when: [">", LIGHT, 0.25], example: [50] }],
    },
    {
      id: "open-part",
      kind: "draw",
      phase: "observe",
      scheme: coveredDownTo(-28),
      light: "off",
      marks: [ringAt(OPEN_PLACE), ringAt(IMAGE_TIP)],
      parts: [
        {
          id: "low",
          kind: "ray",
          of: "object",
          through: OPEN_PLACE,
          // prettier-ignore
          mistakes: [
            { id: "throughF", points: [OPEN_PLACE, [48, 0]] },
            { id: "parallel", points: [OPEN_PLACE, [80, OPEN_PLACE[1]]] },
          ],
        },
      ],
    },
    {
      id: "why",
      kind: "choose",
      phase: "explain",
      scheme: coveredDownTo(0),
      right: "everyPart",
      options: [{ id: "everyPart", holds: IS_DIMMER }, { id: "around" }, { id: "centre" }],
    },
    {
      id: "no-screen",
      kind: "choose",
      phase: "predict",
      bounds: WITH_EYE,
      scheme: withEye(80),
      light: "on",
      marks: [nameAt([EYE_MM + 12, 34], "eye")],
      reveal: { scheme: withEye(), instrument: IN_EYE },
      right: "inverted",
      options: [
        { id: "nothing", holds: ["not", SEES] },
        { id: "inverted", holds: ["and", SEES_SHARPLY, ["<", MAGNIFICATION, 0]] },
        { id: "upright", holds: [">", MAGNIFICATION, 0] },
      ],
    },
    {
      id: "where-is-it",
      kind: "reach",
      phase: "measure",
      bounds: WITH_EYE,
      scheme: withEye(),
      instrument: IN_EYE,
      controls: [
        {
          of: ["lens", "object"],
          set: "distance",
          about: [EYE_MM, 0],
          range: [150, EYE_MM],
          step: 30,
          label: "eyeDistance",
        },
      ],
      reveal: { marks: [rulerAlong([EYE_MM, 62], [IMAGE_TIP[0], 62])] },
      figures: { near: NEAR_POINT },
      until: ["and", SEES_SHARPLY, ["near", SEEN_AT, NEAR_POINT, 15]],
      solution: [330],
      mistakes: [
        { id: "blurred", when: ["not", SEES_SHARPLY], example: [270] },
        { id: "closer", when: SEES_SHARPLY, example: [390] },
      ],
    },
    {
      id: "sticker",
      kind: "choose",
      scheme: lensBench({ ...PROJECTOR, others: [wall("sticker", { x: -7, lengthMm: 36 })] }),
      light: "off",
      marks: [nameAt([-32, -24], "sticker")],
      reveal: { instrument: PICTURE, marks: [] },
      right: "whole",
      options: [
        { id: "hole" },
        { id: "whole", holds: IS_DIMMER },
        { id: "blurred", holds: ["not", IS_SHARP] },
      ],
    },
  ],
};
