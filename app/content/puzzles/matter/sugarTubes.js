import { predictPuzzle } from "../define.js";
import {
  at,
  deg,
  label,
  laser,
  polarizedAt,
  polarizer,
  slab,
  splitter,
  withIndex,
} from "../parts.js";

const VIOLET = { wavelengthsNm: [420] };
const SYRUP = { glass: withIndex(1.46), rotationDegPerMm: 0.635, coated: true };

// Each mirror takes a third of the laser's light.
const ARMS = [
  { y: 60, reflectance: 1 / 3, lengthMm: 36 },
  { y: 100, reflectance: 1 / 2, lengthMm: 108 },
  { y: 140, reflectance: 1, lengthMm: 72 },
];

export default predictPuzzle({
  id: "sugar-tubes",
  figures: { best: deg(90), most: deg(135) },
  board: [
    laser([15, 28], 90, { ...VIOLET, ...polarizedAt(0) }),
    ...ARMS.map(({ y, reflectance, lengthMm }) => [
      at(splitter(reflectance), [15, y], -45),
      slab([30, y - 7], [30 + lengthMm, y + 7], SYRUP),
      at(polarizer(90, { lengthMm: 18 }), [146, y]),
    ]),
  ],
  annotations: [
    label("polarized", [58, 20], { angle: deg(0) }),
    ARMS.map(({ y }) => label("sugar", [48, y + 13])),
    label("rotates", [58, 46], { angle: deg(45) }),
    label("polarizers", [120, 35], { axis: deg(90) }),
  ],
  // The most sugar is thought to let the most light through.
  misconception: [
    [15, 100],
    [160, 100],
  ],
});
