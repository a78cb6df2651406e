import { chapter } from "../define.js";
import besideTheLamp from "./besideTheLamp.js";
import divergingRay from "./divergingRay.js";
import falseLamp from "./falseLamp.js";
import furtherAway from "./furtherAway.js";
import moveTheImage from "./moveTheImage.js";
import sameSize from "./sameSize.js";
import tooClose from "./tooClose.js";
import towardTheFocus from "./towardTheFocus.js";

export default chapter({
  number: 9,
  id: "images",
  puzzles: [
    falseLamp,
    sameSize,
    divergingRay,
    besideTheLamp,
    furtherAway,
    towardTheFocus,
    moveTheImage,
    tooClose,
  ],
});
