// Published lens prescriptions, in millimetres; `source` credits each, and `readIn` names the
// repository in which its figures were read.
//   surfaces           a null radius is flat; thickness, nd and vd describe what follows (null is air)
//   eflMm, bflMm       paraxial, at 587.56 nm
//   exactRays          enter parallel at heightMm and cross the axis crossingMm behind the last vertex
//   lensWidthRangesMm  for each lens, the least width that passes the axial beam and the greatest
//                      that its faces allow
export { default as achromat } from "./achromat.js";
export { default as cookeTriplet } from "./cookeTriplet.js";
export { default as doubleGauss } from "./doubleGauss.js";
export { default as microscope10x } from "./microscope10x.js";
export { default as petzval } from "./petzval.js";
export { default as plossl } from "./plossl.js";
export { default as sonnarF2 } from "./sonnarF2.js";
export { default as telephoto } from "./telephoto.js";
export { default as tessar } from "./tessar.js";
