import { chapter } from "../define.js";
import curvedLight from "./curvedLight.js";
import onlyGreen from "./onlyGreen.js";
import quartzColours from "./quartzColours.js";
import ruledMirror from "./ruledMirror.js";
import soapFilm from "./soapFilm.js";
import sugarTubes from "./sugarTubes.js";
import throughTheHaze from "./throughTheHaze.js";
import whiteCard from "./whiteCard.js";

export default chapter({
  number: 10,
  id: "matter",
  puzzles: [
    whiteCard,
    onlyGreen,
    curvedLight,
    throughTheHaze,
    sugarTubes,
    quartzColours,
    ruledMirror,
    soapFilm,
  ],
});
