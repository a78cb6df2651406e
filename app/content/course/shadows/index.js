import howWeSee from "./howWeSee.js";
import pinholeCamera from "./pinholeCamera.js";
import problems from "./problems.js";
import shadowSize from "./shadowSize.js";
import umbraAndPenumbra from "./umbraAndPenumbra.js";

export default {
  id: "shadows",
  lessons: [howWeSee, shadowSize, umbraAndPenumbra, pinholeCamera],
  problems,
};
