// Works a textbook's equation for whichever of its numbers is unknown, and changes the bench to suit.
export { knownAmong, solve, typableFields } from "./solve.js";
