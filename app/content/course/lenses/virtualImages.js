import { nameAt, ringAt } from "../marks.js";
import { preset, screen } from "../parts.js";
import {
  extensionOf,
  F,
  IMAGE_TIP,
  imageIn,
  IS_REAL,
  IS_SHARP,
  IS_VIRTUAL,
  LENS_BOUNDS,
  LENS_SYLLABI,
  lensBench,
  MAGNIFICATION,
  PICTURE,
  principalRay,
  slidingObject,
  U,
  unlitUntilAnswered,
  WITH_IMAGE,
} from "./bench.js";

const MAGNIFIER = { objectMm: 36, focalMm: 60, heightMm: 20 };
const DIVERGING = { objectMm: 100, focalMm: -60, heightMm: 44 };

const PHOTOGRAPH = {
  scheme: lensBench({
    ...MAGNIFIER,
    others: [
      preset("converging-lens", "camera", { x: 50, idealFocalMm: 40, widthMm: 110 }),
      screen("screen", { x: 106, lengthMm: 60 }),
    ],
    overlays: { ...WITH_IMAGE, axis: false },
  }),
  marks: [nameAt([88, 55], "camera")],
};

export default {
  id: "virtual-images",
  syllabi: LENS_SYLLABI,
  cover: lensBench({ ...MAGNIFIER, overlays: WITH_IMAGE }),
  everyStep: { bounds: LENS_BOUNDS },
  steps: [
    {
      id: "inside-f",
      kind: "reach",
      phase: "explore",
      scheme: lensBench({ ...MAGNIFIER, objectMm: 126 }),
      controls: [slidingObject([18, 126], 6)],
      until: IS_VIRTUAL,
      solution: [36],
      mistakes: [
        { id: "atF", when: ["near", U, F, 1] },
        { id: "outside", when: IS_REAL },
      ],
    },
    {
      id: "trace-back",
      kind: "draw",
      phase: "observe",
      ...unlitUntilAnswered(MAGNIFIER),
      light: "on",
      parts: [
        extensionOf("parallel"),
        extensionOf("centre"),
        imageIn("lens", [{ id: "atF", points: [[F, 0]] }]),
      ],
    },
    {
      ...PHOTOGRAPH,
      id: "photograph",
      kind: "choose",
      phase: "predict",
      marks: [...PHOTOGRAPH.marks, ringAt(IMAGE_TIP, "virtualImage")],
      reveal: { instrument: PICTURE, marks: PHOTOGRAPH.marks },
      right: "sharp",
      options: [
        { id: "sharp", holds: IS_SHARP },
        { id: "nothing", holds: ["near", ["intensity", "screen"], 0, 0.001] },
        { id: "blur", holds: ["not", IS_SHARP] },
      ],
    },
    {
      ...PHOTOGRAPH,
      id: "why",
      kind: "choose",
      phase: "explain",
      right: "asIf",
      options: [
        { id: "goesBack", holds: IS_REAL },
        { id: "mind" },
        { id: "asIf", holds: IS_VIRTUAL },
      ],
    },
    {
      id: "diverging",
      kind: "draw",
      ...unlitUntilAnswered(DIVERGING),
      parts: [
        principalRay("parallel", [{ id: "converges", points: [[0, 44], [60, 0]] }]), // prettier-ignore
        principalRay("centre"),
        extensionOf("parallel"),
        imageIn("lens"),
      ],
    },
    {
      id: "describe",
      kind: "choose",
      phase: "observe",
      scheme: lensBench({ ...DIVERGING, overlays: WITH_IMAGE }),
      controls: [slidingObject([20, 125], 5)],
      right: "always",
      options: [
        { id: "real", holds: IS_REAL },
        { id: "always", holds: ["and", IS_VIRTUAL, ["near", MAGNIFICATION, 0.5, 0.49]] },
        { id: "magnified" },
      ],
    },
    {
      id: "magnifier",
      kind: "reach",
      scheme: lensBench({ objectMm: 90, focalMm: 48, heightMm: 18, overlays: WITH_IMAGE }),
      controls: [slidingObject([12, 100], 2)],
      figures: { u: ["abs", U], f: F },
      until: ["near", MAGNIFICATION, 3, 0.1],
      solution: [32],
      mistakes: [
        { id: "notVirtual", when: ["not", IS_VIRTUAL] },
        { id: "small", when: ["<", MAGNIFICATION, 3] },
        { id: "large", when: [">", MAGNIFICATION, 3] },
      ],
    },
  ],
};
