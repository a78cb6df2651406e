import cookeTriplet from "./cookeTriplet.js";
import sonnar from "./sonnar.js";
import tessar from "./tessar.js";

export default [cookeTriplet, tessar, sonnar];
