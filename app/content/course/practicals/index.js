import brewstersAngle from "./brewstersAngle.js";
import focalLength from "./focalLength.js";
import magnifier from "./magnifier.js";
import malusLaw from "./malusLaw.js";
import minimumDeviation from "./minimumDeviation.js";

export default {
  id: "practicals",
  lessons: [focalLength, magnifier, minimumDeviation, brewstersAngle, malusLaw],
};
