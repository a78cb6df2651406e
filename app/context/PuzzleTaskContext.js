import { createContext, useContext } from "react";

/**
 * Set while a puzzle is a question of a task, which then takes the place of the player's progress.
 * It is a Keeper (see usePuzzleAnswer), with the `place` to show, the bar's `tools` and the `onward` button.
 */
export const PuzzleTaskContext = createContext(null);

export const usePuzzleTask = () => useContext(PuzzleTaskContext);
