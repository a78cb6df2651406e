import apparentDepth from "./apparentDepth.js";
import glassBlock from "./glassBlock.js";
import prismDeviation from "./prismDeviation.js";
import problems from "./problems.js";
import snellsLaw from "./snellsLaw.js";

export default {
  id: "refraction",
  lessons: [glassBlock, snellsLaw, apparentDepth, prismDeviation],
  problems,
};
