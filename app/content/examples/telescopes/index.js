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

export default {
  kepler: () => kepler,
  galileo: () => galileo,
  "beam-expander": () => beamExpander,
  "sphere-or-parabola": () => sphereOrParabola,
  newtonian: () => newtonian,
  cassegrain: () => cassegrain,
  gregorian: () => gregorian,
  barlow: () => barlow,
  plossl: () => plossl,
  "two-stars": () => twoStars,
};
