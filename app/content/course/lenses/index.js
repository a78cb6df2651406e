import halfALens from "./halfALens.js";
import principalFocus from "./principalFocus.js";
import problems from "./problems.js";
import realImages from "./realImages.js";
import virtualImages from "./virtualImages.js";

export default {
  id: "lenses",
  lessons: [principalFocus, realImages, halfALens, virtualImages],
  problems,
};
