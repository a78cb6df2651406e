import eyeAndCamera from "./eyeAndCamera.js";
import microscope from "./microscope.js";
import problems from "./problems.js";
import shortAndLongSight from "./shortAndLongSight.js";
import telescopes from "./telescopes.js";

export default {
  id: "eyes",
  lessons: [eyeAndCamera, shortAndLongSight, microscope, telescopes],
  problems,
};
