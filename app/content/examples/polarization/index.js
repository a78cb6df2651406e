import brewster from "./brewster.js";
import calcite from "./calcite.js";
import crossedPolarizers from "./crossedPolarizers.js";
import fresnelRhomb from "./fresnelRhomb.js";
import glanPrism from "./glanPrism.js";
import glareTrap from "./glareTrap.js";
import halfWavePlate from "./halfWavePlate.js";
import pileOfPlates from "./pileOfPlates.js";
import quarterWavePlate from "./quarterWavePlate.js";
import sugar from "./sugar.js";
import thirdPolarizer from "./thirdPolarizer.js";
import wollaston from "./wollaston.js";

export default {
  "crossed-polarizers": () => crossedPolarizers,
  "third-polarizer": () => thirdPolarizer,
  brewster: () => brewster,
  sugar: () => sugar,
  calcite: () => calcite,
  "half-wave-plate": () => halfWavePlate,
  "quarter-wave-plate": () => quarterWavePlate,
  "glare-trap": () => glareTrap,
  "pile-of-plates": () => pileOfPlates,
  "glan-prism": () => glanPrism,
  wollaston: () => wollaston,
  "fresnel-rhomb": () => fresnelRhomb,
};
