import { dashedLine, nameAt } from "../marks.js";
import { ALL_SYLLABI, detector, GREEN, medium, parameter, RED, screen } from "../parts.js";
import {
  GLOW,
  landingOf,
  rayPast,
  SHADOW_BOUNDS,
  shadowBench,
  smallLamp,
  wideLamp,
} from "./bench.js";

const CARD = { cardMm: 100, heightMm: 36 };
const LAMP_Y = 20;
const RED_LAMP = smallLamp("lamp", { y: LAMP_Y, wavelengthsNm: RED });
const GREEN_LAMP = smallLamp("green", { y: -LAMP_Y, wavelengthsNm: GREEN });
const TWO_LAMPS = shadowBench({ ...CARD, lamps: [RED_LAMP, GREEN_LAMP] });
const RED_EDGES = [1, -1].map((side) => landingOf(rayPast(CARD, side, LAMP_Y))[1]);

const brightnessAt = (atMm) => ["brightness", "screen", { atMm }];
const isDarkAt = (atMm) => ["<", brightnessAt(atMm), 0.01];
const isHalfLitAt = (atMm) => ["near", brightnessAt(atMm), 0.5, 0.1];

const [SUN_RADIUS, EARTH_X] = [30, 200];
const eclipse = (moonMm, earth) => ({
  elements: [
    wideLamp(2 * SUN_RADIUS),
    medium("moon", {
      x: moonMm,
      shape: "disc",
      widthMm: 26,
      glass: { A: 1, B: 0 },
      absorptionPerMm: 100,
    }),
    earth,
  ],
  overlays: GLOW,
});
const watchedFrom = (y) => eclipse(140, detector("you", { x: EARTH_X, y, lengthMm: 4 }));

const YOUR_Y = parameter("you", "y");
const SUNLIGHT = ["intensity", "you"];
/** The detector starts just outside the shadow, where it gets all of the Sun's light. */
const SUN_SEEN = ["share", ["min", 1, ["/", SUNLIGHT, ["before", SUNLIGHT]]]];
const UMBRA = ["umbraWidth", "screen", { element: "moon" }];

const SKY = {
  bounds: [[-18, -66], [236, 62]], // prettier-ignore
  marks: [nameAt([0, 44], "sun"), nameAt([parameter("moon", "x"), -23], "moon")],
};
const WATCHING = {
  ...SKY,
  scheme: watchedFrom(36),
  showsReadings: false,
  marks: [
    ...SKY.marks,
    ...[1, -1].map((side) => dashedLine([0, side * SUN_RADIUS], [EARTH_X, YOUR_Y])),
    nameAt([EARTH_X + 20, YOUR_Y], "you"),
  ],
  controls: [{ of: "you", set: "y", range: [-36, 36], step: 1, label: "yourPosition" }],
  readouts: [{ value: SUN_SEEN, label: "sunlight" }],
};

const NEAR_CARD = { cardMm: 90, heightMm: 50 };
const umbraEdge = (id, side) => ({
  id,
  kind: "ray",
  of: "lamp",
  ...rayPast(NEAR_CARD, side, side * LAMP_Y),
  within: 4,
  mistakes: [{ id: "crosses", points: [rayPast(NEAR_CARD, -side).through] }],
});

export default {
  id: "umbra-and-penumbra",
  syllabi: ALL_SYLLABI,
  cover: TWO_LAMPS,
  everyStep: { bounds: SHADOW_BOUNDS },
  steps: [
    {
      id: "one-lamp",
      kind: "draw",
      phase: "predict",
      scheme: shadowBench({ ...CARD, lamps: [RED_LAMP] }),
      parts: [
        {
          id: "middle",
          kind: "point",
          at: [200, ["/", ["+", ...RED_EDGES], 2]],
          // prettier-ignore
          mistakes: [{ id: "level", points: [[200, 0]] }, { id: "sameSide", points: [[200, LAMP_Y]] }],
        },
      ],
    },
    {
      id: "two-lamps",
      kind: "choose",
      phase: "predict",
      scheme: TWO_LAMPS,
      right: "bands",
      options: [
        { id: "bands", holds: ["and", isDarkAt(0), isHalfLitAt(36), isHalfLitAt(-36)] },
        { id: "larger", holds: ["and", isDarkAt(36), isDarkAt(-36)] },
        { id: "none", holds: ["not", isDarkAt(0)] },
      ],
    },
    {
      id: "many-lamps",
      kind: "choose",
      phase: "predict",
      scheme: shadowBench({ ...CARD, lamps: [wideLamp(2 * LAMP_Y)] }),
      reveal: {
        marks: [
          nameAt([165, 0], "umbra"),
          nameAt([168, 30], "penumbra"),
          nameAt([168, -30], "penumbra"),
        ],
      },
      right: "soft",
      options: [
        { id: "sharp", holds: ["not", isHalfLitAt(36)] },
        { id: "grey", holds: ["not", isDarkAt(0)] },
        { id: "soft", holds: ["and", isDarkAt(0), ["<", brightnessAt(26), 0.35], isHalfLitAt(36)] },
      ],
    },
    {
      ...WATCHING,
      id: "total",
      kind: "reach",
      phase: "observe",
      until: ["<", SUN_SEEN, 0.001],
      solution: [0],
      mistakes: [
        { id: "outside", when: [">", SUN_SEEN, 0.99], example: [-36] },
        { id: "partial", when: [">", SUN_SEEN, 0], example: [20] },
      ],
    },
    {
      ...WATCHING,
      id: "partial",
      kind: "reach",
      phase: "observe",
      until: ["near", SUN_SEEN, 0.5, 0.1],
      solution: [19],
      mistakes: [
        { id: "bright", when: [">", SUN_SEEN, 0.5], example: [30] },
        { id: "dark", when: ["<", SUN_SEEN, 0.5], example: [0] },
      ],
    },
    {
      ...WATCHING,
      id: "why",
      kind: "choose",
      phase: "explain",
      scheme: watchedFrom(19),
      controls: [],
      readouts: [],
      right: "partHidden",
      options: [
        { id: "curves" },
        {
          id: "partHidden",
          holds: ["meets", "lamp", { from: [0, 20], through: [EARTH_X, 19], element: "you" }],
        },
        {
          id: "passes",
          holds: ["meets", "lamp", { from: [0, -20], through: [EARTH_X, 19], element: "you" }],
        },
      ],
    },
    {
      id: "draw-the-umbra",
      kind: "draw",
      scheme: shadowBench({ ...NEAR_CARD, lamps: [wideLamp(2 * LAMP_Y)] }),
      light: "off",
      reveal: { marks: [nameAt([150, 0], "umbra")] },
      parts: [umbraEdge("top", 1), umbraEdge("bottom", -1)],
    },
    {
      ...SKY,
      id: "ring",
      kind: "reach",
      scheme: eclipse(165, screen("screen", { x: EARTH_X, lengthMm: 96 })),
      marks: [...SKY.marks, nameAt([EARTH_X, 57], "earth")],
      controls: [
        {
          of: "moon",
          set: "distance",
          about: [EARTH_X, 0],
          range: [25, 120],
          step: 5,
          label: "moonDistance",
        },
      ],
      until: ["<", UMBRA, 0.1],
      solution: [105],
      mistakes: [{ id: "reaches", when: [">", UMBRA, 0], example: [50] }],
    },
  ],
};
