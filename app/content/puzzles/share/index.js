import { chapter } from "../define.js";
import brightestExit from "./brightestExit.js";
import echoLadder from "./echoLadder.js";
import fairShares from "./fairShares.js";
import halfAndHalf from "./halfAndHalf.js";
import halfOfHalf from "./halfOfHalf.js";
import knifeEdge from "./knifeEdge.js";
import reunion from "./reunion.js";
import secondHelping from "./secondHelping.js";

export default chapter({
  number: 6,
  id: "share",
  puzzles: [
    halfAndHalf,
    knifeEdge,
    brightestExit,
    secondHelping,
    fairShares,
    halfOfHalf,
    reunion,
    echoLadder,
  ],
});
