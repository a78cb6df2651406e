import criticalAngle from "./criticalAngle.js";
import fibresAndMirages from "./fibresAndMirages.js";
import filtersAndSky from "./filtersAndSky.js";
import problems, { taughtIn } from "./problems.js";
import spectrumAndRainbow from "./spectrumAndRainbow.js";

export default {
  id: "colour",
  lessons: [criticalAngle, fibresAndMirages, spectrumAndRainbow, filtersAndSky],
  problems,
  taughtIn,
};
