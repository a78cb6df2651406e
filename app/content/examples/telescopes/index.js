import barlow from "./barlow.js";
import beamExpander from "./beamExpander.js";
import cassegrain from "./cassegrain.js";
import galileo from "./galileo.js";
import gregorian from "./gregorian.js";
import kepler from "./kepler.js";
import newtonian from "./newtonian.js";
import plossl from "./plossl.js";
import sphereOrParabola from "./sphereOrParabola.js";

export default [
  kepler,
  galileo,
  sphereOrParabola,
  newtonian,
  cassegrain,
  barlow,
  plossl,
  gregorian,
  beamExpander,
];
