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

export default [
  crossedPolarizers,
  thirdPolarizer,
  brewster,
  sugar,
  calcite,
  halfWavePlate,
  quarterWavePlate,
  glareTrap,
  pileOfPlates,
  glanPrism,
  wollaston,
  fresnelRhomb,
];
