import { chapter } from "../define.js";
import cornered from "./cornered.js";
import firstLight from "./firstLight.js";
import glancingBlow from "./glancingBlow.js";
import joinTheDots from "./joinTheDots.js";
import lookingGlass from "./lookingGlass.js";
import periscope from "./periscope.js";
import thereAndBack from "./thereAndBack.js";
import whisperingGallery from "./whisperingGallery.js";

export default chapter({
  number: 1,
  id: "bounce",
  puzzles: [
    firstLight,
    periscope,
    glancingBlow,
    joinTheDots,
    lookingGlass,
    whisperingGallery,
    cornered,
    thereAndBack,
  ],
});
