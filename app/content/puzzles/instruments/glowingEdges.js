import { routePuzzle } from "../define.js";
import {
  along,
  at,
  beam,
  block,
  BLUE_LIGHT,
  dyed,
  GREEN,
  GREEN_FILTER,
  hood,
  target,
  tool,
} from "../parts.js";

const DYED_SHEET = block("dyedSheet", 100, 12, dyed(GREEN, 0.3));

const ends = [30, 210].map((angleDeg) => ({ point: along([80, 70], angleDeg, 65), angleDeg }));

export default routePuzzle({
  id: "glowing-edges",
  board: [
    beam([80, 165], -90, 48, { ...BLUE_LIGHT, rayCount: 5 }),
    ...ends.map(({ point, angleDeg }) =>
      hood(point, angleDeg + 180, {
        widthMm: 24,
        depthMm: 12,
        window: GREEN_FILTER,
      }),
    ),
  ],
  targets: ends.map(({ point }) => target(point, 10)),
  toolkit: [tool(block("clearSheet", 100, 12)), tool(DYED_SHEET)],
  solution: [at(DYED_SHEET, [80, 70], 30)],
});
