import { deg, setting } from "../figures.js";
import { GREEN, medium, mirror, past, RED, screen, source } from "../parts.js";

// prettier-ignore
const OUTLINE = [[-20, -20], [20, -20], [36.569, 20], [20, 36.569], [-20, 20]];

/** The glass, and a mirror just inside each of its two silvered faces. */
function pentaprism(name, [x, y], tiltDeg) {
  const silver = (id, towardsDeg, facingDeg) =>
    mirror(id, {
      ...past([x, y], tiltDeg + towardsDeg, 28.2),
      angleDeg: tiltDeg + facingDeg,
      lengthMm: 43,
    });
  return [
    medium(name, { x, y, angleDeg: tiltDeg, shape: "polygon", vertices: OUTLINE }),
    silver(`${name}-far-face`, 0, -22.5),
    silver(`${name}-top-face`, 90, 112.5),
  ];
}

export default {
  tags: ["reflection", "instruments"],
  elements: [
    source("level-ray", { x: -48, wavelengthsNm: GREEN }),
    source("tilted-ray", { x: 62, wavelengthsNm: RED }),
    ...pentaprism("level", [0, 0], 0),
    ...pentaprism("tilted", [110, 0], 12),
    screen("floor", { x: 55, y: -60, angleDeg: -90, lengthMm: 160 }),
  ],
  overlays: { brightness: -0.6, arrows: true },
  figures: { tilt: setting("tilted", "angleDeg"), turn: deg(90), between: deg(45) },
  experiments: [
    { id: "aim", changes: { "level-ray": { angleDeg: 5 } }, answer: "same" },
    {
      id: "bare",
      changes: { "level-far-face": { enabled: false } },
      answer: "leaves",
      figures: { incidence: deg(22.5) },
    },
  ],
};
