import { inNotation } from "../../content/puzzles/words.js";
import { useSetting } from "../useSetting.js";
import { useUnits } from "../useUnits.js";

/** The puzzle with its figures in the reader's units, and its equations in their sign convention. */
export function useWordedPuzzle(puzzle) {
  const [signConvention] = useSetting("signConvention");
  return inNotation(puzzle, { ...useUnits(), signConvention });
}
