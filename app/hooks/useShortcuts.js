import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

import { useServices } from "../context/ServicesContext.js";
import { useLatest } from "./useLatest.js";

const WHILE_TYPING = ["mod+s"];

/**
 * Keyboard shortcuts for the screen in front, as in `{"mod+shift+z": redo, ArrowLeft: nudge}`.
 * Modifiers come in the order mod (Ctrl or ⌘), alt, shift. They rest while a dialog or sheet is open.
 */
export function useShortcuts(shortcuts) {
  const { keyboard } = useServices();
  const getShortcuts = useLatest(shortcuts);
  useFocusEffect(
    useCallback(
      () =>
        keyboard.onKey((combo, { isTyping }) => {
          const run = getShortcuts()[combo];
          if (!run || (isTyping && !WHILE_TYPING.includes(combo))) return false;
          run();
          return true;
        }),
      [keyboard, getShortcuts],
    ),
  );
}
