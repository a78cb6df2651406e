import asphericLens from "./asphericLens.js";
import colourFringes from "./colourFringes.js";
import cookeTriplet from "./cookeTriplet.js";
import coverHalfTheLens from "./coverHalfTheLens.js";
import divergingLens from "./divergingLens.js";
import doubleGauss from "./doubleGauss.js";
import lensUnderWater from "./lensUnderWater.js";
import longSight from "./longSight.js";
import magnifyingGlass from "./magnifyingGlass.js";
import microscope from "./microscope.js";
import petzval from "./petzval.js";
import principalFocus from "./principalFocus.js";
import realImage from "./realImage.js";
import shortSight from "./shortSight.js";
import sonnar from "./sonnar.js";
import telephoto from "./telephoto.js";
import tessar from "./tessar.js";
import whichWayRound from "./whichWayRound.js";

export default [
  principalFocus,
  realImage,
  magnifyingGlass,
  divergingLens,
  coverHalfTheLens,
  shortSight,
  longSight,
  lensUnderWater,
  microscope,
  whichWayRound,
  asphericLens,
  colourFringes,
  cookeTriplet,
  tessar,
  sonnar,
  doubleGauss,
  petzval,
  telephoto,
];
