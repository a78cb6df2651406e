import binocularPrism from "./binocularPrism.js";
import diamond from "./diamond.js";
import directVision from "./directVision.js";
import iceHalo from "./iceHalo.js";
import minimumDeviation from "./minimumDeviation.js";
import pentaprism from "./pentaprism.js";
import spectrometer from "./spectrometer.js";
import thinWedge from "./thinWedge.js";
import undoingAPrism from "./undoingAPrism.js";
import whiteLight from "./whiteLight.js";

export default {
  "white-light": () => whiteLight,
  "undoing-a-prism": () => undoingAPrism,
  "thin-wedge": () => thinWedge,
  "minimum-deviation": () => minimumDeviation,
  "binocular-prism": () => binocularPrism,
  diamond: () => diamond,
  pentaprism: () => pentaprism,
  spectrometer: () => spectrometer,
  "ice-halo": () => iceHalo,
  "direct-vision": () => directVision,
};
