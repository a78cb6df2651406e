import { arrowShortcuts, useShortcuts } from "../useShortcuts.js";

const NUDGE_MM = { "": 1, "shift+": 10, "alt+": 0.1 };
const TURN_DEG = 15;

/** The keys that act on the board and its selection. */
export function useEditorShortcuts(commands, { hasSelection, onFit, onLeaveMode }) {
  const onSelection = {
    ...arrowShortcuts(NUDGE_MM, commands.nudge),
    "mod+d": commands.duplicate,
    Delete: commands.remove,
    Backspace: commands.remove,
    r: () => commands.turn(TURN_DEG),
    "shift+r": () => commands.turn(-TURN_DEG),
    Escape: () => commands.select([]),
  };
  useShortcuts({
    "mod+a": commands.selectAll,
    n: () => commands.selectNeighbour(1),
    "shift+n": () => commands.selectNeighbour(-1),
    f: onFit,
    Escape: onLeaveMode,
    ...(hasSelection && onSelection),
  });
}
