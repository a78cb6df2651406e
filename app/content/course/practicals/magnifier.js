import {
  extensionOf,
  HEIGHT,
  IMAGE_TIP,
  imageIn,
  IS_REAL,
  LENS_SYLLABI,
  lensBench,
  MAGNIFICATION,
  slidingObject,
  unlitUntilAnswered,
  V,
  WITH_IMAGE,
} from "../lenses/bench.js";
import { nameAt, rulerAlong } from "../marks.js";
import { termsOf } from "../mirrors/bench.js";

const LAYOUT = { objectMm: 40, focalMm: 60, heightMm: 15 };
const IMAGED = lensBench({ ...LAYOUT, overlays: WITH_IMAGE });
const IMAGE_POINT = lensBench({ ...LAYOUT, overlays: { images: true } });

const [IMAGE_X] = IMAGE_TIP;
const IS_LIT = [">", ["intensity", "screen"], 0];

export default {
  id: "practical-magnifier",
  syllabi: LENS_SYLLABI,
  cover: IMAGED,
  everyStep: { bounds: [[-165, -62], [75, 78]], figures: { ...termsOf("lens"), h: HEIGHT } }, // prettier-ignore
  steps: [
    {
      id: "locate",
      kind: "draw",
      phase: "measure",
      ...unlitUntilAnswered(LAYOUT),
      light: "on",
      reveal: { scheme: IMAGE_POINT },
      parts: [extensionOf("parallel"), extensionOf("centre"), imageIn("lens")],
    },
    {
      id: "distance",
      kind: "number",
      phase: "measure",
      scheme: IMAGE_POINT,
      marks: [rulerAlong([IMAGE_X, -28], [0, -28])],
      value: V,
      label: "imageDistance",
      mistakes: [{ id: "sign", value: ["-", V] }],
    },
    {
      id: "magnification",
      kind: "number",
      phase: "measure",
      scheme: IMAGE_POINT,
      marks: [rulerAlong(IMAGE_TIP, [IMAGE_X, 0])],
      reveal: { scheme: IMAGED, marks: [], controls: [slidingObject([10, 42], 2)] },
      value: MAGNIFICATION,
      label: "magnification",
      mistakes: [
        { id: "inverse", value: ["/", 1, MAGNIFICATION] },
        { id: "sign", value: ["-", MAGNIFICATION] },
      ],
    },
    {
      id: "screen",
      kind: "choose",
      phase: "predict",
      ...unlitUntilAnswered({ ...LAYOUT, screenMm: -120 }),
      marks: [nameAt([-95, -45], "screen")],
      right: "nothing",
      options: [
        { id: "image", holds: IS_REAL },
        { id: "blur", holds: IS_LIT },
        { id: "nothing", holds: ["not", IS_LIT] },
      ],
    },
  ],
};
