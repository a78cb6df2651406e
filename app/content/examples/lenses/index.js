import colourFringes from "./colourFringes.js";
import cookeTriplet from "./cookeTriplet.js";
import coverHalfTheLens from "./coverHalfTheLens.js";
import divergingLens from "./divergingLens.js";
import doubleGauss from "./doubleGauss.js";
import lensUnderWater from "./lensUnderWater.js";
import magnifyingGlass from "./magnifyingGlass.js";
import microscope from "./microscope.js";
import petzval from "./petzval.js";
import realImage from "./realImage.js";
import shortSight from "./shortSight.js";
import sonnar from "./sonnar.js";
import telephoto from "./telephoto.js";
import tessar from "./tessar.js";
import whichWayRound from "./whichWayRound.js";

export default [
  cookeTriplet,
  tessar,
  sonnar,
  realImage,
  magnifyingGlass,
  divergingLens,
  coverHalfTheLens,
  lensUnderWater,
  whichWayRound,
  colourFringes,
  shortSight,
  microscope,
  doubleGauss,
  petzval,
  telephoto,
];
