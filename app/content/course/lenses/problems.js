import { amountBetween } from "../parts.js";
import {
  extensionOf,
  F,
  HEIGHT,
  imageIn,
  IS_VIRTUAL,
  LENS_BOUNDS,
  lensBench,
  MAGNIFICATION,
  principalRay,
  U,
  unlitUntilAnswered,
  V,
} from "./bench.js";

const POWER = ["power", "lens"];
const OBJECT_DISTANCE = ["abs", U];
const SCALE = ["abs", MAGNIFICATION];

/** An object beyond F and not at 2F, with whole distances to it and to its image. */
function realImageLayout(random) {
  const focalMm = amountBetween(random, 36, 54, 6);
  const objectMm = focalMm * random.pick([1.5, 5 / 3, 2.5, 3]);
  return { focalMm, objectMm, heightMm: amountBetween(random, 20, 26, 2) };
}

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
    parts: [principalRay("parallel"), principalRay("centre"), imageIn("lens")],
  }),

  "describe-the-image": (random) => {
    const focalMm = amountBetween(random, 30, 42, 2);
    const objectMm = focalMm * random.pick([0.5, 1.5, 3]);
    return {
      kind: "choose",
      ...unlitUntilAnswered({ focalMm, objectMm, heightMm: 22, overlays: { axis: false } }),
      bounds: LENS_BOUNDS,
      figures: { u: OBJECT_DISTANCE, f: F, twice: ["*", 2, F] },
      options: [
        { id: "diminished", holds: ["near", MAGNIFICATION, -0.5, 0.49] },
        { id: "magnified", holds: ["<", MAGNIFICATION, -1] },
        { id: "virtual", holds: IS_VIRTUAL },
      ],
    };
  },

  "lens-power": (random) => {
    const focalMm = random.pick([40, 50, 80, 100, 125, 200, 250]);
    return {
      kind: "number",
      scheme: lensBench({ focalMm: focalMm * random.pick([1, -1]), objectMm: 2 * focalMm }),
      figures: { size: ["abs", F], metres: ["plain", ["/", F, 1000]], power: POWER },
      value: POWER,
      label: "power",
      mistakes: [
        { id: "sign", value: ["-", POWER] },
        { id: "notMetres", value: ["/", 1, F] },
      ],
    };
  },

  "virtual-image": (random) => {
    const sizeMm = amountBetween(random, 54, 72, 6);
    const layout = random.pick([
      { focalMm: sizeMm, objectMm: sizeMm / 2 + 4, heightMm: 22 },
      { focalMm: -sizeMm, objectMm: 1.5 * sizeMm, heightMm: 44 },
    ]);
    return {
      kind: "draw",
      ...unlitUntilAnswered(layout),
      bounds: LENS_BOUNDS,
      figures: { v: ["abs", V], scale: SCALE },
      parts: [
        principalRay("parallel"),
        principalRay("centre"),
        extensionOf("parallel"),
        // A diverging lens's image lies on the central ray itself.
        ...(layout.focalMm > 0 ? [extensionOf("centre")] : []),
        imageIn("lens"),
      ],
    };
  },
};
