import concaveMirror from "./concaveMirror.js";
import criticalAngle from "./criticalAngle.js";
import doubleSlit from "./doubleSlit.js";
import glassBlock from "./glassBlock.js";
import grating from "./grating.js";
import opticalFibre from "./opticalFibre.js";
import pinholeCamera from "./pinholeCamera.js";
import rainbow from "./rainbow.js";
import shallowPool from "./shallowPool.js";
import tintedLiquid from "./tintedLiquid.js";
import twoMirrors from "./twoMirrors.js";

export default [
  pinholeCamera,
  twoMirrors,
  concaveMirror,
  glassBlock,
  shallowPool,
  criticalAngle,
  opticalFibre,
  rainbow,
  grating,
  tintedLiquid,
  doubleSlit,
];
