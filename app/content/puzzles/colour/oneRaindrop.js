import { routePuzzle } from "../define.js";
import { at, glass, laser, part, target, tool, WHITE_LIGHT } from "../parts.js";

const DROP = part("medium", "Raindrop", { shape: "disc", widthMm: 55, glass: glass("water") });

export default routePuzzle({
  id: "one-raindrop",
  title: "One raindrop",
  goal: "Send sunlight back to the watcher.",
  hints: [
    "You see a rainbow with the sun behind you, so some light must turn round inside the drop.",
    "Little reflects from the back of the drop, unless the beam goes in very near its rim.",
    "Let the beam just catch the top of the drop, and slide the drop along it to aim.",
  ],
  lesson:
    "Light that enters near a drop’s rim bends, reflects once and bends again. It comes back about 42° from the way it came, red a little wider than violet: the rainbow.",
  board: [laser([18, 155], 0, WHITE_LIGHT)],
  targets: [target([35, 35], 7)],
  toolkit: [tool(DROP, 2)],
  solution: [at(DROP, [105, 130])],
});
