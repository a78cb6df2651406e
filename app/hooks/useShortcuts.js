import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

import { useServices } from "../context/ServicesContext.js";
import { useAfterTyping } from "../context/TypingContext.jsx";
import { useLatest } from "./useLatest.js";

// A browser's own undo would change the text of a field and leave its value.
const WHILE_TYPING = ["mod+p", "mod+s", "mod+z", "mod+shift+z", "mod+y"];
const ARROWS = { ArrowLeft: [-1, 0], ArrowRight: [1, 0], ArrowUp: [0, 1], ArrowDown: [0, -1] };

/** Shortcuts that call `move([dx, dy])`, from steps by modifier, as in `{"": 1, "shift+": 10}`. */
export const arrowShortcuts = (steps, move) =>
  Object.fromEntries(
    Object.entries(ARROWS).flatMap(([key, [dx, dy]]) =>
      Object.entries(steps).map(([held, step]) => [held + key, () => move([dx * step, dy * step])]),
    ),
  );

/**
 * Keyboard shortcuts for the screen in front, as in `{"mod+shift+z": redo, ArrowLeft: nudge}`.
 * Modifiers come in the order mod (Ctrl or ⌘), alt, shift. They rest while a dialog or sheet is open.
 */
export function useShortcuts(shortcuts) {
  const { keyboard } = useServices();
  const getShortcuts = useLatest(shortcuts);
  const run = useAfterTyping((combo) => shortcuts[combo]?.());
  useFocusEffect(
    useCallback(
      () =>
        keyboard.onKey((combo, { isTyping }) => {
          if (!getShortcuts()[combo] || (isTyping && !WHILE_TYPING.includes(combo))) return false;
          run(combo);
          return true;
        }),
      [keyboard, getShortcuts, run],
    ),
  );
}
