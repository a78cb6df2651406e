import { amountBetween, parameter } from "../parts.js";
import { lensBench, U, V, WITH_IMAGE } from "./bench.js";

const HEIGHT = parameter("object", "height");
const OBJECT_DISTANCE = ["abs", U];
const SCALE = ["abs", ["magnification", "lens"]];

/** An object beyond F and not at 2F, with whole distances to it and to its image. */
function realImageLayout(random) {
  const focalMm = amountBetween(random, 36, 54, 6);
  const objectMm = focalMm * random.pick([1.5, 5 / 3, 2.5, 3]);
  return { focalMm, objectMm, heightMm: amountBetween(random, 20, 26, 2) };
}

const unlitUntilAnswered = (layout) => ({
  scheme: lensBench(layout),
  light: "off",
  reveal: { scheme: lensBench({ ...layout, overlays: WITH_IMAGE }) },
});

export default {
  "image-height": (random) => ({
    kind: "number",
    ...unlitUntilAnswered(realImageLayout(random)),
    figures: {
      u: OBJECT_DISTANCE,
      v: V,
      height: HEIGHT,
      scale: SCALE,
      answer: ["*", SCALE, HEIGHT],
    },
    value: ["abs", ["imageHeight", "lens"]],
    mistakes: [
      { id: "inverse", value: ["/", HEIGHT, SCALE] },
      { id: "signed", value: ["imageHeight", "lens"] },
    ],
  }),

  "find-the-image": (random) => ({
    kind: "draw",
    ...unlitUntilAnswered(realImageLayout(random)),
    figures: { v: V },
    parts: [
      { id: "parallel", kind: "ray", of: "object", aim: "parallel" },
      { id: "centre", kind: "ray", of: "object", aim: "centre" },
      { id: "image", kind: "image", of: "lens" },
    ],
  }),
};
