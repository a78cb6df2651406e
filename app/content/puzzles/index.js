import bend from "./bend/index.js";
import bounce from "./bounce/index.js";
import colour from "./colour/index.js";
import focus from "./focus/index.js";
import images from "./images/index.js";
import instruments from "./instruments/index.js";
import matter from "./matter/index.js";
import share from "./share/index.js";
import trap from "./trap/index.js";
import twist from "./twist/index.js";

export const chapters = [
  bounce,
  bend,
  trap,
  focus,
  colour,
  share,
  twist,
  instruments,
  images,
  matter,
];

export const puzzles = chapters.flatMap((chapter) => chapter.puzzles);

export const findPuzzle = (id) => puzzles.find((puzzle) => puzzle.id === id);
