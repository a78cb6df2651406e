import { routePuzzle } from "../define.js";
import { at, hood, laser, prism, RED_LIGHT, target, tool } from "../parts.js";

const PRISM = prism("90° prism", 90, 40);

export default routePuzzle({
  id: "no-silver",
  title: "No silver",
  goal: "Turn the corner without a mirror.",
  hints: [
    "Refraction alone will not turn the beam this far.",
    "With air outside it, a glass face reflects all the light that meets it from inside at a large angle of incidence.",
    "Go in square to a short face, so that the beam meets the long face at 45°.",
  ],
  lesson:
    "Total internal reflection needs a lower refractive index ahead, and an angle of incidence above the critical angle. From glass into air that is 42°, so at 45° all the light is reflected.",
  board: [laser([140, 135], 180, RED_LIGHT), hood([47, 35], 90, { widthMm: 18, depthMm: 45 })],
  targets: [target([47, 35], 7)],
  toolkit: [tool(PRISM, 2)],
  solution: [at(PRISM, [60, 135], -135)],
});
