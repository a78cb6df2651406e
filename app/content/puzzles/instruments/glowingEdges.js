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

const DYED_SHEET = block("Dyed sheet", 100, 12, dyed(GREEN, 0.3));

const ends = [30, 210].map((angleDeg) => ({ point: along([80, 70], angleDeg, 65), angleDeg }));

export default routePuzzle({
  id: "glowing-edges",
  title: "Glowing edges",
  goal: "Light both green windows with one sheet.",
  hints: [
    "Light that enters a clear sheet by its face always leaves by the other.",
    "Light that is born inside a sheet can start out beyond the critical angle.",
    "Lay the dyed sheet across the beam, with an end at each window.",
  ],
  lesson:
    "Much of the glow inside a dyed sheet is trapped by total reflection and runs to its edges. A solar concentrator gathers light from its whole face like this.",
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
  toolkit: [tool(block("Clear sheet", 100, 12)), tool(DYED_SHEET)],
  solution: [at(DYED_SHEET, [80, 70], 30)],
});
