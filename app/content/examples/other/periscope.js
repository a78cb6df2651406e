import { deg } from "../figures.js";
import { CYAN, eye, label, mirror, RED, source, wall } from "../parts.js";

const MIRROR = { lengthMm: 64, opaqueBack: true };

export default {
  tags: ["basics", "reflection", "instruments"],
  elements: [
    source("top", { x: -130, y: 66, wavelengthsNm: RED }),
    source("bottom", { x: -130, y: 54, wavelengthsNm: CYAN }),
    mirror("upper-mirror", { ...MIRROR, y: 60, angleDeg: 45 }),
    mirror("lower-mirror", { ...MIRROR, y: -40, angleDeg: -135 }),
    wall("wall", { x: -90, y: -20, lengthMm: 100 }),
    eye("eye", { x: 70, y: -40, lengthMm: 16 }),
  ],
  annotations: [label("wall", [-112, -20])],
  overlays: { arrows: true },
  upright: true,
  figures: { incidence: deg(45) },
  experiments: [
    {
      id: "behind",
      changes: { "lower-mirror": { angleDeg: -45 }, eye: { x: -42, angleDeg: 180 } },
      answer: "inverted",
    },
    {
      id: "tilt",
      changes: {
        "upper-mirror": { angleDeg: 47 },
        "lower-mirror": { angleDeg: -133 },
        eye: { y: -47 },
      },
      answer: "level",
    },
  ],
};
