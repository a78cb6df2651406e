import diffuseReflection from "./diffuseReflection.js";
import lawOfReflection from "./lawOfReflection.js";
import locatingTheImage from "./locatingTheImage.js";
import problems from "./problems.js";
import seeingYourself from "./seeingYourself.js";

export default {
  id: "reflection",
  lessons: [lawOfReflection, diffuseReflection, locatingTheImage, seeingYourself],
  problems,
};
