import { chapter } from "../define.js";
import anyRay from "./anyRay.js";
import burningGlass from "./burningGlass.js";
import eyeOfTheNeedle from "./eyeOfTheNeedle.js";
import halfALens from "./halfALens.js";
import inItsOwnShadow from "./inItsOwnShadow.js";
import lighthouse from "./lighthouse.js";
import offCentre from "./offCentre.js";
import shortSight from "./shortSight.js";

export default chapter({
  number: 4,
  id: "focus",
  puzzles: [
    burningGlass,
    lighthouse,
    offCentre,
    anyRay,
    shortSight,
    eyeOfTheNeedle,
    halfALens,
    inItsOwnShadow,
  ],
});
