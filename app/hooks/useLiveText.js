import { useLayoutEffect, useRef } from "react";
import { Platform } from "react-native";

import { useSignal } from "./useSignal.js";

function useWrittenText(signal, textOf, write) {
  const node = useRef(null);
  const rewrite = useRef(null);
  // After every render, since React skips a text that is the same as the last one that it set.
  useLayoutEffect(() => {
    let written = signal.get();
    write(node.current, textOf(written));
    rewrite.current = () => {
      if (signal.get() !== written) write(node.current, textOf((written = signal.get())));
    };
  });
  useLayoutEffect(() => signal.subscribe(() => rewrite.current()), [signal]);
  return [textOf(signal.get()), node];
}

const useRenderedText = (signal, textOf) => [useSignal(signal, textOf), useRef(null)];

/**
 * `[text, ref]` for a view that shows `textOf(signal.get())`. When the signal changes, a phone renders
 * the component again. A browser calls `write(node, text)`, one of utils/writeText, and React does nothing.
 */
export const useLiveText = Platform.OS === "web" ? useWrittenText : useRenderedText;
