import { routePuzzle } from "../define.js";
import {
  along,
  at,
  beam,
  darkGlass,
  deg,
  glass,
  hood,
  label,
  part,
  target,
  THREE_COLOURS,
  tool,
  wall,
} from "../parts.js";

const ICE = part("medium", "iceCrystal", {
  shape: "polygon",
  vertices: [0, 60, 120, 180, 240, 300].map((angleDeg) => along([0, 0], angleDeg, 16)),
  glass: glass("ice"),
});

export default routePuzzle({
  id: "sundogs",
  figures: { apex: deg(60), deviation: deg(22) },
  board: [
    beam([80, 172], -90, 126, { ...THREE_COLOURS, rayCount: 64 }),
    wall([72, 62], [88, 62]),
    hood([80, 18], 90, { widthMm: 26, depthMm: 9, window: darkGlass(0.4) }),
  ],
  annotations: [label("darkGlass", [118, 32])],
  targets: [target([80, 18], 7)],
  toolkit: [tool(ICE, 4)],
  solution: [at(ICE, [45, 120], 37.5), at(ICE, [115, 120], -37.5)],
});
