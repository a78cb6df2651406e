import bend from "./bend/index.js";
import bounce from "./bounce/index.js";
import focus from "./focus/index.js";
import trap from "./trap/index.js";

export const chapters = [bounce, bend, trap, focus];

export const puzzles = chapters.flatMap((chapter) => chapter.puzzles);
