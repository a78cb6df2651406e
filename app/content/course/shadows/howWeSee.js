import { headingDeg } from "../../../../modules/basics/index.js";
import { NAMED_SURFACES } from "../../../../modules/studio/index.js";
import { nameAt } from "../marks.js";
import { ALL_SYLLABI, eyeLookingAt, mirror, parameter, preset, wall } from "../parts.js";
import { GLOW } from "./bench.js";

const [TORCH, BOOK, EYE] = [[-95, -45], [70, 0], [-80, 48]]; // prettier-ignore

const inTheDark = (...elements) => ({ elements, overlays: { ...GLOW, brightness: 0.6 } });

/** Three colours look white, and are quicker to follow through a drag than a whole spectrum. */
const NM = { blue: 450, green: 535, red: 635 };

const torch = (angleDeg, spreadDeg = 9) =>
  preset("lamp", "torch", {
    x: TORCH[0],
    y: TORCH[1],
    angleDeg,
    spreadDeg,
    wavelengthsNm: Object.values(NM),
    rayCount: 3,
  });
const book = (colour, place) =>
  preset("white-card", colour, {
    ...NAMED_SURFACES[colour],
    lengthMm: 38,
    opaqueBack: true,
    ...place,
  });
const wideEye = (place, toward) => eyeLookingAt("eye", place, toward, { lengthMm: 8 });

const SHELF = { blue: -45, green: 0, red: 45 };
const shelf = (torchDeg) =>
  inTheDark(
    torch(torchDeg),
    ...Object.entries(SHELF).map(([colour, y]) => book(colour, { x: BOOK[0], y })),
    wideEye(EYE, BOOK),
  );
const reading = (...others) =>
  inTheDark(
    torch(headingDeg(TORCH, BOOK)),
    book("red", { x: BOOK[0] }),
    wideEye(EYE, BOOK),
    ...others,
  );
const beam = (...others) => ({
  elements: [preset("laser", "laser", { x: -95 }), wideEye([0, -38], [0, 0]), ...others],
  overlays: GLOW,
});

const CARD = wall("card", { x: -15, y: -23, lengthMm: 40 });
const mist = (y) => preset("haze", "mist", { y, shape: "disc", widthMm: 50, scatterPerMm: 0.012 });

const NAMES = [nameAt([-98, -28], "torch"), nameAt([-92, 73], "eye")];
const WITH_BOOK = [...NAMES, nameAt([72, 29], "book")];
const LASER_NAME = nameAt([-102, 14], "laser");
const WITH_MIST = [LASER_NAME, nameAt([42, ["+", parameter("mist", "y"), 20]], "mist")];

const enters = (wavelengthNm) => [
  ">",
  ["intensity", "eye", wavelengthNm ? { wavelengthNm } : {}],
  0,
];
const [SEES_LIGHT, SEES_RED, SEES_GREEN] = [enters(), enters(NM.red), enters(NM.green)];
const SEES_NOTHING = ["not", SEES_LIGHT];
// Lit mist is seen from every side, and one ray is far quicker to mark than all that it scatters.
const LIGHTS_MIST = ["meets", "laser", { element: "mist" }];

export default {
  id: "how-we-see",
  syllabi: ALL_SYLLABI,
  cover: shelf(29),
  // prettier-ignore
  everyStep: { bounds: [[-120, -85], [95, 85]] },
  steps: [
    {
      id: "torch",
      kind: "reach",
      phase: "explore",
      scheme: shelf(0),
      marks: [...NAMES, nameAt([70, 74], "books")],
      controls: [{ of: "torch", set: "angle", range: [-15, 45], label: "torchAngle" }],
      until: SEES_RED,
      solution: [29],
      mistakes: [
        { id: "otherBook", when: SEES_LIGHT, example: [15] },
        { id: "noBook", when: SEES_NOTHING, example: [45] },
      ],
    },
    {
      id: "arrows",
      kind: "draw",
      phase: "predict",
      scheme: reading(),
      marks: WITH_BOOK,
      parts: [
        {
          id: "toBook",
          kind: "arrow",
          from: TORCH,
          to: BOOK,
          within: 45,
          mistakes: [
            { id: "torchToEye", points: [TORCH, EYE] },
            { id: "bookToTorch", points: [BOOK, TORCH] },
          ],
        },
        {
          id: "toEye",
          kind: "arrow",
          from: BOOK,
          to: EYE,
          within: 45,
          mistakes: [{ id: "fromEye", points: [EYE, BOOK] }],
        },
      ],
    },
    {
      id: "block-the-torch",
      kind: "choose",
      phase: "predict",
      scheme: reading(CARD),
      marks: [...WITH_BOOK, nameAt([-15, -53], "card")],
      right: "nothing",
      options: [
        { id: "book", holds: SEES_RED },
        { id: "dimly", holds: SEES_LIGHT },
        { id: "nothing", holds: SEES_NOTHING },
      ],
    },
    {
      id: "hide-the-book",
      kind: "reach",
      phase: "observe",
      scheme: reading(CARD),
      marks: WITH_BOOK,
      controls: [{ of: "card", set: "y", range: [-40, 60], label: "cardPosition" }],
      until: ["and", SEES_NOTHING, ["meets", "torch", { element: "red" }]],
      solution: [28],
      mistakes: [
        { id: "unlit", when: SEES_NOTHING, example: [-23] },
        { id: "seen", when: SEES_LIGHT, example: [60] },
      ],
    },
    {
      id: "beam",
      kind: "choose",
      phase: "predict",
      scheme: beam(),
      marks: [LASER_NAME],
      right: "nothing",
      options: [
        { id: "line", holds: SEES_LIGHT },
        { id: "nothing", holds: SEES_NOTHING },
        { id: "glow", holds: SEES_LIGHT },
      ],
    },
    {
      id: "mist",
      kind: "reach",
      phase: "observe",
      scheme: beam(mist(54)),
      marks: WITH_MIST,
      controls: [{ of: "mist", set: "y", range: [-6, 56], label: "mistPosition" }],
      until: LIGHTS_MIST,
      solution: [4],
      mistakes: [{ id: "outside", when: ["not", LIGHTS_MIST], example: [40] }],
    },
    {
      id: "why",
      kind: "choose",
      phase: "explain",
      scheme: beam(mist(4)),
      marks: WITH_MIST,
      right: "scatters",
      options: [{ id: "scatters", holds: SEES_LIGHT }, { id: "shines" }, { id: "catchesSight" }],
    },
    {
      id: "mirror",
      kind: "reach",
      scheme: inTheDark(
        torch(0, 5),
        mirror("mirror", { x: 50, y: TORCH[1], angleDeg: -27, lengthMm: 44, opaqueBack: true }),
        book("green", { x: 45, y: 58, angleDeg: 55 }),
        wideEye(EYE, [45, 20]),
      ),
      marks: [...NAMES, nameAt([64, 72], "book"), nameAt([40, -75], "mirror")],
      controls: [
        { of: "mirror", set: "angle", fromDeg: -90, range: [30, 80], label: "mirrorAngle" },
      ],
      until: ["and", SEES_GREEN, ["not", SEES_RED]],
      solution: [46],
      mistakes: [
        { id: "intoEye", when: SEES_RED, example: [72] },
        { id: "misses", when: SEES_NOTHING, example: [60] },
      ],
    },
  ],
};
