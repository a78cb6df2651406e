// Light shown only as far as some surface, for a class that is to say where it goes next.
export { revealedTo, stageCountOf } from "./stages.js";
export { legCountOf, withFirstLegs } from "./legs.js";
