import { withLongTexts } from "../../modules/text/index.js";

// One import for all that plays steps or puzzles: Expo puts whatever two lazy scripts share
// into the first download.
export const loadCourse = () => withLongTexts(["course", "puzzles"], import("./course/index.js"));
