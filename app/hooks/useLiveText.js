import { useLayoutEffect, useRef } from "react";
import { Platform } from "react-native";

import { followEachFrame } from "../utils/followEachFrame.js";
import { useSignal } from "./useSignal.js";

function useWrittenText(signal, textOf, write) {
  const node = useRef(null);
  // After every render, since React skips a text that is the same as the last one that it set.
  useLayoutEffect(() => followEachFrame(signal, (value) => write(node.current, textOf(value))));
  return [textOf(signal.get()), node];
}

const useRenderedText = (signal, textOf) => [useSignal(signal, textOf), useRef(null)];

/**
 * `[text, ref]` for a view that shows `textOf(signal.get())`. When the signal changes, a phone renders
 * the component again. A browser calls `write(node, text)`, one of utils/writeText, and React does nothing.
 */
export const useLiveText = Platform.OS === "web" ? useWrittenText : useRenderedText;
