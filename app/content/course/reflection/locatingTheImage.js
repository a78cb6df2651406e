import { nameAt, ringAt, rulerAlong } from "../marks.js";
import { along, eyeLookingAt, fanningFrom, parameter, preset, screen } from "../parts.js";
import { AS_SEEN, bulbAt, IMAGE_BOUNDS, imageOf, uprightMirror } from "./imageBench.js";

const LAMP = [-50, 25];
const [FIRST_EYE, SECOND_EYE] = [[-75, -15], along([-LAMP[0], LAMP[1]], 220, 125)];
const IMAGE = imageOf("lamp");
const LAMP_X = parameter("lamp", "x");

const seenFrom = (place, lamp = LAMP) => ({
  elements: [
    bulbAt("lamp", lamp),
    uprightMirror(),
    eyeLookingAt("eye", place, [-lamp[0], lamp[1]]),
  ],
});
const LAMP_NAME = nameAt([LAMP[0], LAMP[1] + 15], "lamp");

const LANDINGS = { upper: [0, 20], lower: [0, -25] };
const twoRays = (overlays) => ({
  elements: [
    preset("lamp", "lamp", { ...fanningFrom([-70, 40], ...Object.values(LANDINGS)), rayCount: 2 }),
    uprightMirror(),
  ],
  overlays: { arrows: true, ...overlays },
});

const image = (mistakes) => ({ id: "image", kind: "point", at: IMAGE, within: 12, mistakes });
const IS_LIT = [">", ["intensity", "screen"], 0];

export default {
  id: "locating-the-image",
  syllabi: ["gcse", "cbse10", "ap"],
  cover: twoRays({ images: true }),
  everyStep: { bounds: IMAGE_BOUNDS },
  steps: [
    {
      id: "where",
      kind: "draw",
      phase: "predict",
      scheme: seenFrom(FIRST_EYE),
      marks: [LAMP_NAME],
      reveal: AS_SEEN.reveal,
      // prettier-ignore
      parts: [image([{ id: "onMirror", points: [[0, 7]] }, { id: "opposite", points: [[0, 27]] }])],
    },
    {
      id: "extend",
      kind: "draw",
      phase: "observe",
      scheme: twoRays(),
      reveal: { scheme: twoRays({ images: true }) },
      parts: [
        ...Object.entries(LANDINGS).map(([id, through]) => ({
          id,
          kind: "extension",
          of: "lamp",
          through,
          mistakes: [{ id: "incident", points: [[35, through[1] + (through[1] - 40) / 2]] }],
        })),
        image([]),
      ],
    },
    {
      id: "move-the-eye",
      kind: "draw",
      phase: "predict",
      scheme: seenFrom(SECOND_EYE),
      marks: [LAMP_NAME, ringAt(FIRST_EYE, "eyeBefore"), ringAt(IMAGE, "imageBefore")],
      reveal: {
        light: "sight",
        marks: [LAMP_NAME],
        controls: [
          {
            of: "eye",
            set: "swing",
            about: [-LAMP[0], LAMP[1]],
            fromDeg: 180,
            range: [12, 45],
            label: "eyePosition",
          },
        ],
      },
      // prettier-ignore
      parts: [image([{ id: "follows", points: [[50, -10]] }, { id: "opposes", points: [[50, 55]] }, { id: "onMirror", points: [[0, -19]] }])],
    },
    {
      id: "screen",
      kind: "choose",
      phase: "predict",
      scheme: {
        elements: [
          bulbAt("lamp", LAMP, { spreadDeg: 70 }),
          uprightMirror(),
          screen("screen", { x: -LAMP[0], y: LAMP[1], lengthMm: 50 }),
        ],
        overlays: { light: "glow" },
      },
      marks: [ringAt(IMAGE), nameAt([50, 60], "screen")],
      right: "dark",
      options: [
        { id: "spot", holds: IS_LIT },
        { id: "dark", holds: ["not", IS_LIT] },
        { id: "patch", holds: IS_LIT },
      ],
    },
    {
      ...AS_SEEN,
      id: "why",
      kind: "choose",
      phase: "explain",
      scheme: seenFrom(SECOND_EYE),
      right: "seems",
      options: [
        { id: "through", holds: ["isReal", "mirror"] },
        { id: "picture", holds: ["near", IMAGE[0], 0, 1] },
        { id: "seems", holds: ["isVirtual", "mirror"] },
      ],
    },
    {
      ...AS_SEEN,
      id: "measure",
      kind: "table",
      phase: "measure",
      scheme: seenFrom([-80, -45], [-50, 20]),
      marks: [rulerAlong([0, 48], [LAMP_X, 48]), rulerAlong([IMAGE[0], 48], [0, 48])],
      controls: [
        {
          of: "lamp",
          set: "distance",
          about: [0, 20],
          range: [20, 75],
          step: 5,
          label: "lampToMirror",
        },
      ],
      rows: 3,
      columns: [
        { value: ["abs", LAMP_X], label: "lampInFront" },
        {
          value: IMAGE[0],
          label: "imageBehind",
          isAsked: true,
          mistakes: [{ id: "fromLamp", value: ["-", IMAGE[0], LAMP_X] }],
        },
      ],
    },
    {
      id: "tilted",
      kind: "draw",
      scheme: {
        elements: [
          bulbAt("lamp", [-70, 5]),
          uprightMirror({ angleDeg: -30, lengthMm: 120 }),
          eyeLookingAt("eye", [-25, 55], [31, -63]),
        ],
      },
      light: "off",
      reveal: AS_SEEN.reveal,
      // prettier-ignore
      parts: [image([{ id: "level", points: [[74, 5]] }, { id: "onMirror", points: [[-17, -29]] }])],
    },
  ],
};
