import fluorescenceMicroscope from "./fluorescenceMicroscope.js";
import glowingEdges from "./glowingEdges.js";
import leaf from "./leaf.js";
import quinine from "./quinine.js";
import redCannotMakeGreen from "./redCannotMakeGreen.js";

export default {
  quinine: () => quinine,
  "red-cannot-make-green": () => redCannotMakeGreen,
  leaf: () => leaf,
  "glowing-edges": () => glowingEdges,
  "fluorescence-microscope": () => fluorescenceMicroscope,
};
