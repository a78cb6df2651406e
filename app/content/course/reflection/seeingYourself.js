import { nameAt } from "../marks.js";
import { BLUE, eyeLookingAt, RED } from "../parts.js";
import {
  AS_SEEN,
  bulbAt,
  EYE_HEIGHT,
  HEIGHT,
  IMAGE_BOUNDS,
  imageOf,
  MIRROR_BOTTOM,
  MIRROR_LENGTH,
  PERSON_IMAGE,
  personBench,
  uprightMirror,
} from "./imageBench.js";

const ADULT = { heightMm: 1600, eyeMm: 1480, distanceMm: 700 };

const sees = (source, quantity = "sees") => [quantity, "eye", { source, element: "mirror" }];
const [SEES_HEAD, SEES_FEET, SEES_KNEE] = [
  sees("person"),
  sees("person", "seesFoot"),
  sees("knee"),
];
const SEES_ALL = ["and", SEES_HEAD, SEES_FEET];

/** The knee is the lowest point that shows in this mirror. */
const shortMirror = (distanceMm) =>
  personBench({
    ...ADULT,
    distanceMm,
    between: [980, 1560],
    others: [bulbAt("knee", [-distanceMm, 490], { wavelengthsNm: RED })],
  });
const ROOM = [[-1600, -330], [1600, 1850]]; // prettier-ignore

const [LEFT, RIGHT] = [[-30, 35], [-65, -35]]; // prettier-ignore
const HANDS = {
  elements: [
    bulbAt("left", LEFT, { wavelengthsNm: RED }),
    bulbAt("right", RIGHT, { wavelengthsNm: BLUE }),
    uprightMirror(),
    eyeLookingAt("eye", [-75, 0], [0, 0]),
  ],
};
const FROM_ABOVE = {
  scheme: HANDS,
  bounds: IMAGE_BOUNDS,
  marks: [nameAt([-34, 50], "leftHand"), nameAt([-65, -50], "rightHand")],
};
const hand = (id, [x, y]) => ({
  id,
  kind: "point",
  at: imageOf(id),
  within: 14,
  mistakes: [{ id: "swapped", points: [[-x, -y]] }],
});
const [LEFT_X, LEFT_Y] = imageOf("left");

export default {
  id: "seeing-yourself",
  syllabi: ["gcse", "cbse10", "ap"],
  cover: personBench({ ...ADULT, between: [730, 1550] }),
  everyStep: {
    ...AS_SEEN,
    bounds: [[-1000, -250], [1000, 1850]], // prettier-ignore
    marks: [PERSON_IMAGE],
  },
  steps: [
    {
      id: "shorten",
      kind: "reach",
      phase: "explore",
      scheme: personBench({ ...ADULT, between: [490, 1790] }),
      controls: [
        { of: "mirror", set: "length", range: [500, 1300], step: 100, label: "mirrorLength" },
      ],
      figures: { height: HEIGHT, length: MIRROR_LENGTH },
      until: ["and", SEES_ALL, ["<", MIRROR_LENGTH, 850]],
      solution: [800],
      mistakes: [
        { id: "long", when: SEES_ALL, example: [900] },
        { id: "short", when: ["not", SEES_ALL], example: [700] },
      ],
    },
    {
      id: "step-back",
      kind: "choose",
      phase: "predict",
      bounds: ROOM,
      scheme: shortMirror(700),
      reveal: {
        light: "sight",
        scheme: shortMirror(1400),
        controls: [
          {
            of: ["person", "eye", "knee"],
            set: "distance",
            range: [400, 1400],
            step: 50,
            label: "yourDistance",
          },
        ],
      },
      right: "same",
      options: [
        { id: "more", holds: SEES_FEET },
        { id: "same", holds: ["and", SEES_KNEE, ["not", SEES_FEET]] },
        { id: "less", holds: ["not", SEES_KNEE] },
      ],
    },
    {
      id: "why",
      kind: "choose",
      phase: "explain",
      bounds: ROOM,
      scheme: shortMirror(1400),
      right: "halfway",
      options: [
        { id: "halfway", holds: SEES_KNEE },
        { id: "grows", holds: [">", ["magnification", "mirror", { source: "person" }], 1.01] },
        { id: "onGlass", holds: ["near", imageOf("person")[0], 0, 1] },
      ],
    },
    {
      ...FROM_ABOVE,
      id: "hands",
      kind: "draw",
      phase: "predict",
      light: "off",
      parts: [hand("left", LEFT), hand("right", RIGHT)],
    },
    {
      ...FROM_ABOVE,
      id: "inversion",
      kind: "choose",
      phase: "explain",
      right: "frontAndBack",
      options: [
        { id: "sides", holds: ["<", LEFT_Y, 0] },
        { id: "frontAndBack", holds: ["<", LEFT_X, imageOf("right")[0]] },
        { id: "nothing", holds: [">", LEFT_X, imageOf("right")[0]] },
      ],
    },
    {
      id: "hang",
      kind: "reach",
      bounds: [[-850, -200], [850, 1450]], // prettier-ignore
      scheme: personBench({ heightMm: 1200, eyeMm: 1100, distanceMm: 600, between: [200, 800] }),
      light: "off",
      marks: [],
      reveal: { light: "sight", marks: [PERSON_IMAGE] },
      controls: [{ of: "mirror", set: "y", range: [400, 1100], step: 50, label: "mirrorMiddle" }],
      readouts: [{ value: MIRROR_BOTTOM, label: "mirrorBottom" }],
      figures: { height: HEIGHT, eye: EYE_HEIGHT, length: MIRROR_LENGTH, bottom: MIRROR_BOTTOM },
      until: SEES_ALL,
      solution: [850],
      mistakes: [
        { id: "low", when: ["not", SEES_HEAD], example: [800] },
        { id: "high", when: ["not", SEES_FEET], example: [900] },
      ],
    },
  ],
};
