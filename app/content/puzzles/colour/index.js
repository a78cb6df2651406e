import { chapter } from "../define.js";
import backToWhite from "./backToWhite.js";
import fineLines from "./fineLines.js";
import insideWhite from "./insideWhite.js";
import leftoverGreen from "./leftoverGreen.js";
import oneRaindrop from "./oneRaindrop.js";
import redOnAGrating from "./redOnAGrating.js";
import theLongWay from "./theLongWay.js";
import whereIsViolet from "./whereIsViolet.js";

export default chapter({
  number: 5,
  id: "colour",
  puzzles: [
    insideWhite,
    whereIsViolet,
    theLongWay,
    leftoverGreen,
    fineLines,
    redOnAGrating,
    backToWhite,
    oneRaindrop,
  ],
});
