import barlow from "./barlow.js";
import beamExpander from "./beamExpander.js";
import cassegrain from "./cassegrain.js";
import galileo from "./galileo.js";
import gregorian from "./gregorian.js";
import kepler from "./kepler.js";
import newtonian from "./newtonian.js";
import plossl from "./plossl.js";
import sphereOrParabola from "./sphereOrParabola.js";
import twoStars from "./twoStars.js";

export default [
  kepler,
  galileo,
  beamExpander,
  sphereOrParabola,
  newtonian,
  cassegrain,
  gregorian,
  barlow,
  plossl,
  twoStars,
];
