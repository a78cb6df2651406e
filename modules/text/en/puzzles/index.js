// These topics are loaded with the puzzles.
export { default as bendPuzzles } from "./bendPuzzles.json" with { type: "json" };
export { default as bouncePuzzles } from "./bouncePuzzles.json" with { type: "json" };
export { default as colourPuzzles } from "./colourPuzzles.json" with { type: "json" };
export { default as focusPuzzles } from "./focusPuzzles.json" with { type: "json" };
export { default as imagesPuzzles } from "./imagesPuzzles.json" with { type: "json" };
export { default as instrumentsPuzzles } from "./instrumentsPuzzles.json" with { type: "json" };
export { default as matterPuzzles } from "./matterPuzzles.json" with { type: "json" };
export { default as puzzleBoards } from "./puzzleBoards.json" with { type: "json" };
export { default as sharePuzzles } from "./sharePuzzles.json" with { type: "json" };
export { default as trapPuzzles } from "./trapPuzzles.json" with { type: "json" };
export { default as twistPuzzles } from "./twistPuzzles.json" with { type: "json" };
