// The glass makers' catalogues; docs/materials.md credits them. They are large, so reach this module
// only through import().
export { CATALOGUE, findGlass, substanceOf } from "./catalogue.js";
export { searchGlasses } from "./search.js";
