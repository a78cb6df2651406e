import { chapter } from "../define.js";
import airPrism from "./airPrism.js";
import iceFishing from "./iceFishing.js";
import marbles from "./marbles.js";
import mirage from "./mirage.js";
import sidestep from "./sidestep.js";
import tiltedSlab from "./tiltedSlab.js";
import towardTheBase from "./towardTheBase.js";
import vanishingAct from "./vanishingAct.js";

export default chapter({
  number: 2,
  id: "bend",
  puzzles: [
    towardTheBase,
    tiltedSlab,
    sidestep,
    iceFishing,
    marbles,
    airPrism,
    vanishingAct,
    mirage,
  ],
});
