import eyeAndCamera from "./eyeAndCamera.js";
import microscope from "./microscope.js";
import problems, { taughtIn } from "./problems.js";
import shortAndLongSight from "./shortAndLongSight.js";
import telescopes from "./telescopes.js";

export default {
  id: "eyes",
  lessons: [eyeAndCamera, shortAndLongSight, microscope, telescopes],
  problems,
  taughtIn,
};
