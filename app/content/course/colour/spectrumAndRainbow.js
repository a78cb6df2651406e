import { dashedLine, nameAt } from "../marks.js";
import {
  aimedAt,
  along,
  eyeLookingAt,
  madeOf,
  medium,
  parameter,
  past,
  preset,
  prism,
  screen,
  slit,
} from "../parts.js";
import { withRays } from "../refraction/bench.js";
import {
  CRITICAL,
  DISPERSIVE_PRISM,
  glowing,
  INSIDE_I,
  IS_TRAPPED,
  NM,
  receives,
  reflectedAt,
} from "./bench.js";

// Like the prism, it disperses several times more than real water.
const RAIN = { glass: { A: 1.305, B: 0.012 } };

/** Green light passes each prism symmetrically, through its centre, and turns by twice this. */
const TURN_DEG = 21.25;
const HALF_PATH_MM = DISPERSIVE_PRISM.sideMm / 3;

const FIRST = along([-65, 0], TURN_DEG, -HALF_PATH_MM);
const SECOND = along([45, 0], -TURN_DEG, HALF_PATH_MM);

const afterPrism = (...others) =>
  glowing(
    preset("white-light", "ray", aimedAt(along(FIRST, TURN_DEG, -HALF_PATH_MM), 2 * TURN_DEG, 28)),
    prism("prism", { ...past(FIRST, TURN_DEG, 0), ...DISPERSIVE_PRISM }),
    ...others,
  );
const card = (y) => slit("card", { x: 25, y, widthMm: 3, lengthMm: 64 });

const TWO_PRISMS = afterPrism(
  card(0),
  prism("second", { ...past(SECOND, -TURN_DEG, 0), ...DISPERSIVE_PRISM }),
  screen("screen", {
    ...past(along(SECOND, -TURN_DEG, HALF_PATH_MM), -2 * TURN_DEG, 42),
    lengthMm: 44,
  }),
);

const ofColour = (name, wavelengthNm, more) => [name, "ray", { wavelengthNm, ...more }];
const [VIOLET_LANDS, BLUE_LANDS, GREEN_LANDS, RED_LANDS] = [
  NM.violet,
  NM.blue,
  NM.green,
  NM.red,
].map((nm) => ofColour("meets", nm, { element: "screen" }));
const [VIOLET_Y, RED_Y] = [NM.violet, NM.red].map((nm) => ofColour("landingY", nm));

/** The ray meets the drop where light returns at the largest angle, which is the rainbow's. */
const sunOnDrop = ({ x = 0, y = 0, radiusMm, water }) => [
  preset("white-light", "ray", { x: x - 95, y: y + 0.86 * radiusMm }),
  medium("drop", { x, y, shape: "disc", widthMm: 2 * radiusMm, ...water }),
];
const ONE_DROP = {
  scheme: withRays(sunOnDrop({ radiusMm: 45, water: madeOf("water") }), false),
  bounds: [[-120, -90], [100, 62]], // prettier-ignore
};
const DROP_NAMES = [nameAt([-90, 54], "sunlight"), nameAt([-16, -6], "raindrop")];
const [ENTRY, BACK, EXIT] = [1, 2, 3].map((surface) =>
  ["landingX", "landingY"].map((name) => [name, "ray", { reflectsAt: 2, surface }]),
);
const normalThrough = (point) =>
  dashedLine(
    [0, 0],
    point.map((mm) => ["*", 1.4, mm]),
  );

const DROP_HEIGHT = parameter("drop", "y");
const RED_HEIGHT_MM = 88;

export default {
  id: "spectrum-and-rainbow",
  syllabi: ["gcse", "cbse10"],
  cover: afterPrism(screen("screen", { x: 60 })),
  everyStep: { bounds: [[-135, -70], [125, 50]] }, // prettier-ignore
  steps: [
    {
      id: "one-colour",
      kind: "reach",
      phase: "explore",
      scheme: afterPrism(card(-10), screen("screen", { x: 105, y: -8, lengthMm: 70 })),
      controls: [{ of: "card", set: "y", range: [-14, 8], step: 1, label: "slitHeight" }],
      until: GREEN_LANDS,
      solution: [0],
      mistakes: [
        { id: "low", when: ["<", parameter("card", "y"), 0] },
        { id: "high", when: [">", parameter("card", "y"), 0] },
      ],
    },
    {
      id: "second-prism",
      kind: "choose",
      phase: "predict",
      scheme: TWO_PRISMS,
      right: "green",
      options: [
        { id: "spectrum", holds: ["or", VIOLET_LANDS, RED_LANDS] },
        { id: "green", holds: ["and", GREEN_LANDS, ["not", ["or", BLUE_LANDS, RED_LANDS]]] },
        { id: "white", holds: ["and", BLUE_LANDS, GREEN_LANDS, RED_LANDS] },
      ],
    },
    {
      id: "recombine",
      kind: "reach",
      phase: "observe",
      scheme: afterPrism(
        preset("converging-lens", "lens", { x: 15, y: -3, idealFocalMm: 42, widthMm: 56 }),
        screen("screen", { x: 40, y: -4, lengthMm: 50 }),
      ),
      controls: [{ of: "screen", set: "x", range: [30, 120], step: 2, label: "screenPlace" }],
      until: ["near", VIOLET_Y, RED_Y, 1.2],
      solution: [98],
      mistakes: [
        { id: "near", when: ["<", VIOLET_Y, RED_Y] },
        { id: "far", when: [">", VIOLET_Y, RED_Y] },
      ],
    },
    {
      id: "why",
      kind: "choose",
      phase: "explain",
      scheme: afterPrism(screen("screen", { x: 105, y: -8, lengthMm: 70 })),
      showsReadings: false,
      right: "separates",
      options: [
        {
          id: "separates",
          holds: [">", ...[NM.violet, NM.red].map((nm) => ofColour("deviation", nm))],
        },
        { id: "adds" },
        { id: "thickness" },
      ],
    },
    {
      ...ONE_DROP,
      id: "back-of-the-drop",
      kind: "choose",
      phase: "predict",
      light: "incident",
      marks: [...DROP_NAMES, dashedLine(ENTRY, BACK)],
      reveal: { marks: DROP_NAMES },
      figures: { i: INSIDE_I, c: CRITICAL, reflected: reflectedAt(2) },
      right: "little",
      options: [
        { id: "all", holds: IS_TRAPPED },
        { id: "half", holds: ["near", reflectedAt(2), 0.5, 0.2] },
        { id: "little", holds: ["<", reflectedAt(2), 0.1] },
      ],
    },
    {
      ...ONE_DROP,
      id: "trace-the-drop",
      kind: "draw",
      phase: "observe",
      light: "off",
      marks: [ENTRY, BACK, EXIT].map(normalThrough),
      figures: { bow: ["-", 180, ["deviation", "ray", { reflectsAt: 2 }]] },
      parts: [{ id: "path", kind: "ray", of: "ray", reflectsAt: 2, within: 14 }],
    },
    {
      id: "top-of-the-bow",
      kind: "reach",
      bounds: [[-130, -140], [120, 118]], // prettier-ignore
      scheme: {
        elements: [
          ...sunOnDrop({ x: 70, y: 58, radiusMm: 16, water: RAIN }),
          eyeLookingAt("eye", [-90, -75], [70, 55], { lengthMm: 5 }),
        ],
        overlays: { brightness: 1 },
      },
      controls: [{ of: ["drop", "ray"], set: "y", range: [40, 100], step: 2, label: "dropHeight" }],
      until: ["or", ...[635, 685].map((nm) => receives("eye", nm))],
      solution: [RED_HEIGHT_MM],
      mistakes: [
        { id: "low", when: ["<", DROP_HEIGHT, RED_HEIGHT_MM], example: [70] },
        { id: "high", when: [">", DROP_HEIGHT, RED_HEIGHT_MM], example: [100] },
      ],
    },
  ],
};
