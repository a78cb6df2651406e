import grating from "./grating.js";
import problems, { taughtIn } from "./problems.js";
import resolution from "./resolution.js";
import singleSlit from "./singleSlit.js";
import widthAndSeparation from "./widthAndSeparation.js";

export default {
  id: "diffraction",
  lessons: [singleSlit, widthAndSeparation, grating, resolution],
  problems,
  taughtIn,
};
