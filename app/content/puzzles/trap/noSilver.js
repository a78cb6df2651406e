import { routePuzzle } from "../define.js";
import { at, hood, laser, prism, RED_LIGHT, target, tool } from "../parts.js";

const PRISM = prism("90° prism", 90, 40);

export default routePuzzle({
  id: "no-silver",
  title: "No silver",
  goal: "Turn the corner without a mirror.",
  hints: [
    "Refraction alone will not turn the beam this far.",
    "From inside, glass is a perfect mirror to light that strikes it at a slant.",
    "Go in square to a short face, so that the beam meets the long face at 45°.",
  ],
  lesson:
    "Light that meets the inside of glass at more than 42° from the normal cannot get out. All of it is reflected, which is more than any silver mirror manages.",
  board: [laser([140, 135], 180, RED_LIGHT), hood([47, 35], 90, { widthMm: 18, depthMm: 45 })],
  targets: [target([47, 35], 7)],
  toolkit: [tool(PRISM, 2)],
  solution: [at(PRISM, [60, 135], -135)],
});
