import { routePuzzle } from "../define.js";
import {
  along,
  at,
  beam,
  darkGlass,
  glass,
  hood,
  label,
  part,
  target,
  THREE_COLOURS,
  tool,
  wall,
} from "../parts.js";

const ICE = part("medium", "Ice crystal", {
  shape: "polygon",
  vertices: [0, 60, 120, 180, 240, 300].map((angleDeg) => along([0, 0], angleDeg, 16)),
  glass: glass("ice"),
});

export default routePuzzle({
  id: "sundogs",
  title: "Sundogs",
  goal: "Show the shaded eye two false suns.",
  hints: [
    "Any two faces of a hexagon, with one between them, make a 60° prism.",
    "A prism of ice bends light by at least 22°, and near that minimum, turning it changes very little.",
    "Hang a crystal high on each side, 22° from the sun as the eye sees it, with a corner nearly upward.",
  ],
  lesson:
    "Flat ice crystals lie level as they fall, so they refract sunlight sideways, by 22° or a little more. That makes a sundog on each side of the Sun; tumbling crystals make a ring. Never look straight at the Sun.",
  board: [
    beam([80, 172], -90, 126, { ...THREE_COLOURS, rayCount: 64 }),
    wall([72, 62], [88, 62]),
    hood([80, 18], 90, { widthMm: 26, depthMm: 9, window: darkGlass(0.4) }),
  ],
  annotations: [label("Dark glass", [118, 32])],
  targets: [target([80, 18], 7)],
  toolkit: [tool(ICE, 4)],
  solution: [at(ICE, [45, 120], 37.5), at(ICE, [115, 120], -37.5)],
});
