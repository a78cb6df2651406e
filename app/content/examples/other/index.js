import colourFilters from "./colourFilters.js";
import colourMixing from "./colourMixing.js";
import concaveMirror from "./concaveMirror.js";
import convexMirror from "./convexMirror.js";
import criticalAngle from "./criticalAngle.js";
import cupCaustic from "./cupCaustic.js";
import diffuseReflection from "./diffuseReflection.js";
import doubleSlit from "./doubleSlit.js";
import eclipse from "./eclipse.js";
import glassBlock from "./glassBlock.js";
import gradedFibre from "./gradedFibre.js";
import grating from "./grating.js";
import lawOfReflection from "./lawOfReflection.js";
import michelson from "./michelson.js";
import mirage from "./mirage.js";
import newtonsRings from "./newtonsRings.js";
import opticalFibre from "./opticalFibre.js";
import periscope from "./periscope.js";
import pinholeCamera from "./pinholeCamera.js";
import planeMirror from "./planeMirror.js";
import rainbow from "./rainbow.js";
import shadow from "./shadow.js";
import shallowPool from "./shallowPool.js";
import singleSlit from "./singleSlit.js";
import snellsLaw from "./snellsLaw.js";
import soapFilm from "./soapFilm.js";
import sunset from "./sunset.js";
import tintedLiquid from "./tintedLiquid.js";
import twoMirrors from "./twoMirrors.js";
import wavefronts from "./wavefronts.js";

export default [
  shadow,
  eclipse,
  pinholeCamera,
  lawOfReflection,
  planeMirror,
  diffuseReflection,
  periscope,
  twoMirrors,
  concaveMirror,
  convexMirror,
  snellsLaw,
  glassBlock,
  shallowPool,
  criticalAngle,
  opticalFibre,
  gradedFibre,
  mirage,
  cupCaustic,
  colourMixing,
  colourFilters,
  tintedLiquid,
  sunset,
  rainbow,
  wavefronts,
  singleSlit,
  doubleSlit,
  grating,
  soapFilm,
  newtonsRings,
  michelson,
];
