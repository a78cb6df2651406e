import { BARE_AXIS, imageIn, principalRay, unlitUntilAnswered } from "../lenses/bench.js";
import { amountBetween, parameter } from "../parts.js";
import {
  byReciprocals,
  focalLengthMistakes,
  MIRROR,
  mirrorBench,
  PAIR_FOCAL_LENGTH,
  PAIR_POWER,
  pairBench,
  signedAs,
  termsOf,
} from "./bench.js";

const LENS = termsOf("lens");

/** An object at one of some `multiples` of the focal length, which all give round distances. */
function layoutAt(random, multiples, sign = 1) {
  const sizeMm = amountBetween(random, 36, 72, 12);
  return {
    focalMm: sign * sizeMm,
    objectMm: sizeMm * random.pick(multiples),
    heightMm: 24,
  };
}

/** The learner is given sizes, and chooses the signs. A wrong choice gives `mistaken`. */
const findingV = ({ u, v, f, m }, mistaken) => ({
  kind: "number",
  figures: { u, v, f, m, distance: ["abs", u], size: ["abs", f], radius: ["*", 2, ["abs", f]] },
  value: v,
  label: "imageDistance",
  mistakes: [
    { id: "sign", value: ["-", v] },
    { id: "givenSigns", value: mistaken },
  ],
});

export default {
  "concave-mirror": (random) => ({
    ...unlitUntilAnswered(layoutAt(random, [1.5, 2.5, 3, 4]), mirrorBench),
    ...findingV(MIRROR, signedAs(MIRROR.v, byReciprocals(MIRROR.f, "+", MIRROR.u))),
  }),

  "mirror-diagram": (random) => ({
    kind: "draw",
    ...unlitUntilAnswered({ ...layoutAt(random, [5 / 3, 2.5, 3]), heightMm: 32 }, mirrorBench),
    figures: { v: ["abs", MIRROR.v] },
    parts: [principalRay("parallel"), principalRay("focal"), imageIn("mirror")],
  }),

  "focal-length": (random) => ({
    kind: "number",
    ...unlitUntilAnswered({ ...layoutAt(random, [1.5, 3, 4]), overlays: { axis: false } }),
    marks: [BARE_AXIS],
    figures: { ...LENS, distance: ["abs", LENS.u] },
    value: LENS.f,
    label: "focalLength",
    mistakes: focalLengthMistakes(LENS),
  }),

  "convex-mirror": (random) => ({
    ...unlitUntilAnswered({ ...layoutAt(random, [0.5, 2, 3], -1), heightMm: 40 }, mirrorBench),
    ...findingV(MIRROR, ["/", 1, ["-", ["/", -1, MIRROR.f], ["/", 1, MIRROR.u]]]),
  }),

  magnifier: (random) => ({
    ...unlitUntilAnswered(layoutAt(random, [1 / 3, 0.5, 2 / 3])),
    ...findingV(LENS, byReciprocals(LENS.f, "+", LENS.u)),
  }),

  "lenses-in-contact": (random) => {
    const [first, second] = ["first", "second"].map((id) => parameter(id, "lensPower"));
    return {
      kind: "number",
      scheme: pairBench(amountBetween(random, 6, 8, 0.5), random.pick([-2, -1.5, 2, 3, 4.5])),
      bounds: [[-75, -50], [270, 50]], // prettier-ignore
      light: "incident",
      figures: { first, second, power: PAIR_POWER, f: PAIR_FOCAL_LENGTH },
      value: PAIR_FOCAL_LENGTH,
      label: "focalLength",
      mistakes: [{ id: "lengths", value: ["+", ["/", 1000, first], ["/", 1000, second]] }],
    };
  },
};

export const taughtIn = {
  "concave-mirrors": ["mirror-diagram"],
  "convex-mirrors": ["concave-mirror", "convex-mirror"],
  "lens-equation": ["focal-length", "magnifier"],
  "making-a-lens": ["lenses-in-contact"],
};
