import { times } from "../../modules/editing/index.js";
import { useShortcuts } from "./useShortcuts.js";

const ARROWS = { ArrowLeft: [-1, 0], ArrowRight: [1, 0], ArrowUp: [0, 1], ArrowDown: [0, -1] };
const NUDGE_MM = { "": 1, "shift+": 10, "alt+": 0.1 };
const TURN_DEG = 15;

/** The keys that act on the board and its selection. */
export function useEditorShortcuts(commands, { onFit, onEscape }) {
  const nudges = Object.entries(ARROWS).flatMap(([key, direction]) =>
    Object.entries(NUDGE_MM).map(([held, mm]) => [
      held + key,
      () => commands.nudge(times(direction, mm)),
    ]),
  );
  useShortcuts({
    ...Object.fromEntries(nudges),
    "mod+a": commands.selectAll,
    "mod+d": commands.duplicate,
    Delete: commands.remove,
    Backspace: commands.remove,
    r: () => commands.turn(TURN_DEG),
    "shift+r": () => commands.turn(-TURN_DEG),
    n: () => commands.selectNeighbour(1),
    "shift+n": () => commands.selectNeighbour(-1),
    f: onFit,
    Escape: onEscape,
  });
}
