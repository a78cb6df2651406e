import doubleSlit from "./doubleSlit.js";
import polarization from "./polarization.js";
import problems, { taughtIn } from "./problems.js";
import thinFilms from "./thinFilms.js";
import wavefronts from "./wavefronts.js";

export default {
  id: "waves",
  lessons: [wavefronts, polarization, doubleSlit, thinFilms],
  problems,
  taughtIn,
};
