import { chapter } from "../define.js";
import blackLight from "./blackLight.js";
import cassegrain from "./cassegrain.js";
import discReader from "./discReader.js";
import glowMicroscope from "./glowMicroscope.js";
import glowingEdges from "./glowingEdges.js";
import pentaprism from "./pentaprism.js";
import sundogs from "./sundogs.js";
import telescopeRepair from "./telescopeRepair.js";

export default chapter({
  number: 8,
  id: "instruments",
  puzzles: [
    blackLight,
    pentaprism,
    telescopeRepair,
    glowingEdges,
    cassegrain,
    discReader,
    glowMicroscope,
    sundogs,
  ],
});
