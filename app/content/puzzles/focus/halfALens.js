import { predictPuzzle } from "../define.js";
import { at, between, CYAN_LIGHT, idealLens, label, laser, SCREEN, wall } from "../parts.js";

export default predictPuzzle({
  id: "half-a-lens",
  title: "Half a lens",
  goal: "The screen is in focus. Finish this ray.",
  hints: [
    "Where would the image of the source be if the card were taken away?",
    "A line through the centre of the lens finds it. The card does not change the rays that miss it.",
  ],
  lesson:
    "Every part of a lens sends light to every part of the image, even the part of the image that lies behind the card. Covering half the lens dims the image and removes none of it.",
  board: [
    laser([108, 165], -82, CYAN_LIGHT),
    at(idealLens(37.5, 100), [80, 105], 90),
    wall([22, 111], [80, 111]),
    between(SCREEN, [8, 5], [152, 5]),
  ],
  annotations: [label("Card", [45, 120])],
  // The open half of the lens is thought to make only its own half of the picture.
  misconception: [[100, 5]],
});
