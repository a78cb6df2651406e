// The glass makers' catalogues; docs/reference/materials.md credits them. They are large, so reach this module
// only through import(), even from a script that is itself loaded late.
export { CATALOGUE, findGlass, substanceOf } from "./catalogue.js";
export { searchGlasses } from "./search.js";
