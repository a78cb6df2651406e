import {
  extensionOf,
  imageIn,
  principalRay,
  slidingObject,
  unlitUntilAnswered,
  WITH_IMAGE,
} from "../lenses/bench.js";
import { nameAt, rulerAlong } from "../marks.js";
import { eyeLookingAt, fanningFrom, mirror, parameter, preset } from "../parts.js";
import { AS_SEEN } from "../reflection/imageBench.js";
import { byReciprocals, CALCULATING_SYLLABI, MIRROR, mirrorBench, signedAs } from "./bench.js";

const { u: U, v: V, f: F, m: M } = MIRROR;
const BEHIND = ["imageX", "mirror"];
const IMAGE_RULER = rulerAlong([0, -68], [BEHIND, -68]);

const CYCLIST_X = -70;
const ASIDE = parameter("cyclist", "y");
const IS_SEEN = ["sees", "eye", { element: "mirror" }];

/** A small model of a driver's mirror, so its eye must focus on what is very near. */
const road = (asideMm, curvatureMm = null) => ({
  elements: [
    preset("lamp", "cyclist", fanningFrom([CYCLIST_X, asideMm], [0, 60], [0, -160])),
    mirror("mirror", { lengthMm: 50, curvatureMm, opaqueBack: true }),
    eyeLookingAt("eye", [-110, 0], [0, 0], { nearPointMm: 50 }),
  ],
});
const ON_THE_ROAD = {
  ...AS_SEEN,
  bounds: [[-150, -45], [95, 120]], // prettier-ignore
  marks: [nameAt([CYCLIST_X + 14, ["+", ASIDE, 14]], "cyclist")],
};
const movingCyclist = { of: "cyclist", set: "y", range: [20, 100], step: 10, label: "aside" };

const CONVEX = { objectMm: 90, focalMm: -60, heightMm: 40 };
const withImage = (layout) => mirrorBench({ ...layout, overlays: WITH_IMAGE });
const SHOP = { objectMm: 120, focalMm: -40, heightMm: 44 };

export default {
  id: "convex-mirrors",
  syllabi: CALCULATING_SYLLABI,
  cover: withImage(CONVEX),
  everyStep: { bounds: [[-135, -92], [130, 75]] }, // prettier-ignore
  steps: [
    {
      ...ON_THE_ROAD,
      id: "plane-view",
      kind: "reach",
      phase: "explore",
      scheme: road(20),
      controls: [movingCyclist],
      until: ["and", IS_SEEN, [">", ASIDE, 35]],
      solution: [40],
      mistakes: [
        { id: "further", when: IS_SEEN, example: [30] },
        { id: "hidden", when: ["not", IS_SEEN], example: [50] },
      ],
    },
    {
      ...ON_THE_ROAD,
      id: "convex-view",
      kind: "choose",
      phase: "predict",
      scheme: road(80, 90),
      light: "off",
      reveal: { light: "sight", controls: [movingCyclist] },
      right: "wider",
      options: [
        { id: "same", holds: ["not", IS_SEEN] },
        { id: "wider", holds: IS_SEEN },
        { id: "narrower", holds: ["not", IS_SEEN] },
      ],
    },
    {
      id: "how-far",
      kind: "choose",
      phase: "predict",
      scheme: withImage({ ...CONVEX, focalMm: null }),
      light: "on",
      marks: [IMAGE_RULER],
      reveal: { scheme: withImage(CONVEX) },
      figures: { behind: BEHIND },
      right: "closer",
      options: [
        { id: "further", holds: [">", BEHIND, ["before", BEHIND]] },
        { id: "same", holds: ["near", BEHIND, ["before", BEHIND], 1] },
        { id: "closer", holds: ["<", BEHIND, ["before", BEHIND]] },
      ],
    },
    {
      id: "ray-diagram",
      kind: "draw",
      phase: "observe",
      ...unlitUntilAnswered(CONVEX, mirrorBench),
      parts: [
        principalRay("parallel", [{ id: "converges", points: [[0, 40], [-60, 0]] }]), // prettier-ignore
        principalRay("radial"),
        extensionOf("parallel"),
        extensionOf("radial"),
        imageIn("mirror", [{ id: "atF", points: [[["-", F], 0]] }]),
      ],
    },
    {
      id: "why",
      kind: "choose",
      phase: "explain",
      scheme: withImage(CONVEX),
      right: "small",
      options: [
        { id: "small", holds: ["<", M, 1] },
        { id: "far", holds: [">", BEHIND, U] },
        { id: "slower" },
      ],
    },
    {
      id: "calculate",
      kind: "number",
      scheme: mirrorBench(SHOP),
      light: "off",
      reveal: { scheme: withImage(SHOP), marks: [IMAGE_RULER] },
      figures: { ...MIRROR, behind: BEHIND },
      value: V,
      label: "imageDistance",
      mistakes: [
        { id: "sign", value: ["-", V] },
        { id: "concave", value: ["-", signedAs(V, byReciprocals(F, "-", U))] },
        { id: "reciprocal", value: ["/", 1, V] },
      ],
    },
    {
      id: "half-size",
      kind: "reach",
      scheme: withImage({ objectMm: 125, focalMm: -50, heightMm: 44 }),
      controls: [slidingObject([15, 125], 5)],
      readouts: [{ value: U }, { value: V }],
      until: ["near", M, 0.5, 0.01],
      solution: [50],
      mistakes: [
        { id: "small", when: ["<", M, 0.5] },
        { id: "large", when: [">", M, 0.5] },
      ],
    },
  ],
};
