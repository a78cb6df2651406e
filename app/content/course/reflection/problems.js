import { amountBetween } from "../parts.js";
import { angleFromMirror, BOUNDS, INCIDENCE, mirrorBench, REFLECTION } from "./bench.js";

const BETWEEN_RAYS = ["+", INCIDENCE, REFLECTION];
const FROM_MIRROR = ["-", 90, INCIDENCE];

export default {
  "between-the-rays": (random) => {
    // At 60° the two mistakes would give the same number.
    const incidenceDeg = 60 + random.pick([-1, 1]) * amountBetween(random, 2, 12, 1);
    return {
      kind: "number",
      scheme: mirrorBench({ incidenceDeg }),
      bounds: BOUNDS,
      light: "incident",
      marks: [angleFromMirror(incidenceDeg)],
      reveal: { scheme: mirrorBench({ incidenceDeg, normals: true }) },
      figures: {
        fromMirror: FROM_MIRROR,
        i: INCIDENCE,
        between: BETWEEN_RAYS,
        rightAngle: ["deg", 90],
      },
      value: BETWEEN_RAYS,
      mistakes: [
        { id: "fromMirror", value: ["*", 2, FROM_MIRROR] },
        { id: "oneAngle", value: INCIDENCE },
      ],
    };
  },

  "draw-the-reflection": (random) => {
    const layout = {
      incidenceDeg: amountBetween(random, 25, 55, 5),
      tiltDeg: random.pick([-20, -15, 15, 20]),
    };
    return {
      kind: "draw",
      scheme: mirrorBench(layout),
      bounds: BOUNDS,
      light: "off",
      reveal: { scheme: mirrorBench({ ...layout, normals: true }) },
      figures: { i: INCIDENCE },
      parts: [
        { id: "normal", kind: "normal", of: "laser" },
        { id: "reflected", kind: "ray", of: "laser" },
      ],
    };
  },
};
