import { chapter } from "../define.js";
import drownedPrism from "./drownedPrism.js";
import hairpins from "./hairpins.js";
import halfDisc from "./halfDisc.js";
import lightPipe from "./lightPipe.js";
import mirrorsOfAir from "./mirrorsOfAir.js";
import noSilver from "./noSilver.js";
import stowaway from "./stowaway.js";
import tapTheLine from "./tapTheLine.js";

export default chapter({
  number: 3,
  id: "trap",
  puzzles: [
    noSilver,
    halfDisc,
    hairpins,
    lightPipe,
    drownedPrism,
    mirrorsOfAir,
    tapTheLine,
    stowaway,
  ],
});
