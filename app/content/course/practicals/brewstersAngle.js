import { nameAt } from "../marks.js";
import {
  BOUNDS,
  I,
  INDEX,
  indexOf,
  layer,
  ofRay,
  R,
  rayBox,
  swingingRay,
} from "../refraction/bench.js";

const CROWN_INDEX = 1.517;
const BREWSTER_DEG = 56.5;

const N = indexOf("block");
const [RS, RP] = ["reflectanceS", "reflectanceP"].map((name) => ofRay(name));
const BETWEEN_RAYS = ["-", 180, ["+", I, R]];

/** To a thousandth of a percent, as a meter would show it. */
const asMetered = (share) => ["/", ["floor", ["*", share, 1e5]], 1e5];

const surface = (incidenceDeg, index = CROWN_INDEX) => ({
  elements: [rayBox(incidenceDeg), layer("block", index, { widthMm: 4000, depthMm: 900 })],
  overlays: { normals: true, polarization: true, brightness: 0.5 },
});

export default {
  id: "practical-brewsters-angle",
  syllabi: ["ap", "aLevel"],
  cover: {
    elements: [rayBox(BREWSTER_DEG), layer("block", CROWN_INDEX, { widthMm: 140, depthMm: 30 })],
    overlays: { polarization: true, brightness: 0.5 },
  },
  everyStep: { bounds: BOUNDS, figures: { i: I, n: N, right: ["deg", 90] } },
  steps: [
    {
      id: "reflectances",
      kind: "table",
      phase: "measure",
      bounds: [[-115, -25], [105, 90]], // prettier-ignore
      scheme: { ...surface(20), overlays: { normals: true } },
      controls: [swingingRay([20, 70], 10)],
      rows: 6,
      columns: [
        { value: I, label: "i" },
        { value: RP, label: "rp" },
      ],
      plot: { x: 0, y: 1, hasLine: false },
    },
    {
      id: "vanishes",
      kind: "reach",
      phase: "measure",
      scheme: surface(45),
      controls: [swingingRay([40, 70], 0.5)],
      readouts: [
        { value: asMetered(RP), label: "reflectedP" },
        { value: RS, label: "reflectedS" },
      ],
      until: ["near", BETWEEN_RAYS, 90, 1],
      solution: [BREWSTER_DEG],
      mistakes: [
        { id: "small", when: [">", BETWEEN_RAYS, 90] },
        { id: "large", when: ["<", BETWEEN_RAYS, 90] },
      ],
    },
    {
      id: "index",
      kind: "number",
      scheme: surface(BREWSTER_DEG),
      figures: { measured: ["tan", I] },
      value: ["tan", I],
      label: "index",
      mistakes: [
        { id: "sine", value: ["sin", I] },
        { id: "refraction", value: ["tan", R] },
      ],
    },
    {
      id: "water",
      kind: "number",
      scheme: surface(30, INDEX.water),
      light: "off",
      marks: [nameAt([-60, -25], "water")],
      reveal: { scheme: surface(53.06, INDEX.water) },
      value: ["atan", N],
      label: "brewster",
      mistakes: [
        { id: "critical", value: ["asin", ["/", 1, N]] },
        { id: "fromSurface", value: ["atan", ["/", 1, N]] },
      ],
    },
  ],
};
