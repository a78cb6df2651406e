import bounce from "./bounce/index.js";

export const chapters = [bounce];

export const puzzles = chapters.flatMap((chapter) => chapter.puzzles);
