import { routePuzzle } from "../define.js";
import { along, at, grating, hood, laser, target, tool } from "../parts.js";

const FINE = grating(1000);

export default routePuzzle({
  id: "fine-lines",
  board: [
    laser([80, 20], 90),
    ...[58, 122].map((angleDeg) =>
      hood(along([80, 65], angleDeg, 100), angleDeg + 180, { depthMm: 45 }),
    ),
  ],
  targets: [58, 90, 122].map((angleDeg) => target(along([80, 65], angleDeg, 100), 5)),
  toolkit: [tool(grating(250)), tool(grating(500)), tool(FINE)],
  solution: [at(FINE, [80, 65], 90)],
});
