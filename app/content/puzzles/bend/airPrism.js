import { predictPuzzle } from "../define.js";
import { AIR, at, flood, label, laser, prism } from "../parts.js";

export default predictPuzzle({
  id: "air-prism",
  board: [laser([16, 85], 0), flood(), at(prism("prism", 60, 70, { glass: AIR }), [60, 75])],
  annotations: [label("water", [28, 160]), label("air", [60, 66])],
  misconception: [
    [80, 78],
    [160, 45],
  ],
});
