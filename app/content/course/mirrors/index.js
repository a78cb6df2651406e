import concaveMirrors from "./concaveMirrors.js";
import convexMirrors from "./convexMirrors.js";
import lensEquation from "./lensEquation.js";
import makingALens from "./makingALens.js";
import problems, { taughtIn } from "./problems.js";

export default {
  id: "mirrors",
  lessons: [concaveMirrors, convexMirrors, lensEquation, makingALens],
  problems,
  taughtIn,
};
