import { chapter } from "../define.js";
import bothHalves from "./bothHalves.js";
import brewstersPane from "./brewstersPane.js";
import noGlare from "./noGlare.js";
import oneOfTwo from "./oneOfTwo.js";
import outOfOrder from "./outOfOrder.js";
import smallSteps from "./smallSteps.js";
import theThirdFilter from "./theThirdFilter.js";
import twiceThrough from "./twiceThrough.js";

export default chapter({
  number: 7,
  id: "twist",
  puzzles: [
    theThirdFilter,
    smallSteps,
    outOfOrder,
    brewstersPane,
    noGlare,
    oneOfTwo,
    twiceThrough,
    bothHalves,
  ],
});
