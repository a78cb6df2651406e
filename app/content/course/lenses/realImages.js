import {
  F,
  imageIn,
  IS_SHARP,
  LENS_BOUNDS,
  LENS_SYLLABI,
  lensBench,
  MAGNIFICATION,
  outOfFocus,
  PICTURE,
  principalRay,
  SCREEN,
  slidingObject,
  slidingScreen,
  U,
  V,
  WITH_IMAGE,
} from "./bench.js";

const LAYOUT = { objectMm: 120, focalMm: 48 };
const IN_FOCUS = { ...LAYOUT, screenMm: 80, objectRays: "fan" };

const SLIDING_SCREEN = slidingScreen([30, 120], 2);

export default {
  id: "real-images",
  syllabi: LENS_SYLLABI,
  cover: lensBench({ ...LAYOUT, overlays: WITH_IMAGE }),
  everyStep: { bounds: LENS_BOUNDS },
  steps: [
    {
      id: "focus",
      kind: "reach",
      phase: "explore",
      scheme: lensBench({ ...IN_FOCUS, screenMm: 62 }),
      instrument: PICTURE,
      controls: [SLIDING_SCREEN],
      until: ["near", SCREEN, V, 1],
      solution: [80],
      mistakes: [{ id: "atFocus", when: ["near", SCREEN, F, 4] }, ...outOfFocus(V)],
    },
    {
      id: "ray-diagram",
      kind: "draw",
      phase: "explore",
      scheme: lensBench(LAYOUT),
      light: "off",
      reveal: { scheme: lensBench({ ...LAYOUT, overlays: WITH_IMAGE }) },
      // prettier-ignore
      parts: [
        principalRay("parallel", [{ id: "straightOn", points: [[0, 30], [100, 30]] }]),
        principalRay("centre", [{ id: "centreThroughF", points: [[0, 0], [48, 0]] }]),
        principalRay("focal", [{ id: "throughBothF", points: [[-48, 0], [48, 0]] }]),
        imageIn("lens", [{ id: "atF", points: [[48, 0]] }]),
      ],
    },
    {
      id: "any-ray",
      kind: "draw",
      phase: "predict",
      scheme: lensBench({ ...LAYOUT, overlays: WITH_IMAGE }),
      light: "on",
      marks: [{ kind: "dot", points: [[0, 48]] }],
      reveal: { scheme: lensBench({ ...LAYOUT, objectRays: "fan", overlays: WITH_IMAGE }) },
      parts: [
        {
          id: "fourth",
          kind: "ray",
          of: "object",
          through: [0, 48],
          given: 1,
          // prettier-ignore
          mistakes: [{ id: "throughF", points: [[48, 0]] }, { id: "parallel", points: [[100, 48]] }],
          within: 4,
        },
      ],
    },
    {
      id: "move-the-screen",
      kind: "choose",
      phase: "predict",
      scheme: lensBench(IN_FOCUS),
      light: "on",
      instrument: PICTURE,
      reveal: { scheme: lensBench({ ...IN_FOCUS, screenMm: 100 }), controls: [SLIDING_SCREEN] },
      right: "blurred",
      options: [
        { id: "larger", holds: IS_SHARP },
        { id: "same", holds: IS_SHARP },
        { id: "blurred", holds: ["not", IS_SHARP] },
      ],
    },
    {
      id: "remove-the-lens",
      kind: "choose",
      phase: "predict",
      scheme: lensBench(IN_FOCUS),
      light: "on",
      instrument: PICTURE,
      reveal: { scheme: lensBench({ ...IN_FOCUS, hasLens: false }), instrument: null },
      right: "none",
      options: [
        { id: "upright", holds: IS_SHARP },
        { id: "none", holds: [">", ["litWidth", "screen"], 100] },
        { id: "dimmer", holds: IS_SHARP },
      ],
    },
    {
      id: "why",
      kind: "choose",
      phase: "explain",
      scheme: lensBench(IN_FOCUS),
      right: "gathers",
      options: [
        { id: "gathers", holds: IS_SHARP },
        { id: "turnsOver" },
        { id: "toF", holds: ["near", V, F, 1] },
      ],
    },
    {
      id: "same-size",
      kind: "reach",
      scheme: lensBench({ objectMm: 130, focalMm: 40, heightMm: 24, overlays: WITH_IMAGE }),
      controls: [slidingObject([60, 130], 2)],
      readouts: [{ value: U }, { value: V }],
      figures: { f: F },
      until: ["near", MAGNIFICATION, -1, 0.06],
      solution: [80],
      mistakes: [
        { id: "small", when: [">", MAGNIFICATION, -1] },
        { id: "large", when: ["<", MAGNIFICATION, -1] },
      ],
    },
  ],
};
