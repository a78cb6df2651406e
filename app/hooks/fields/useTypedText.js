import { useRef, useState } from "react";

import { useTyping } from "../../context/TypingContext.jsx";
import { useLatest } from "../useLatest.js";
import { useOnUnmount } from "../useOnUnmount.js";

/**
 * Text that is typed into a field and has not counted yet, or null. `take(text)` says whether it is
 * accepted. That is asked by `handOver()`, before any other action, and when the field goes.
 */
export function useTypedText(take) {
  const typing = useTyping();
  const getTake = useLatest(take);
  const [typed, setShown] = useState(null);
  // Handing over may blur the field, which hands over again before the next render.
  const pending = useRef(null);

  function setTyped(text) {
    pending.current?.release();
    pending.current = text === null ? null : { text, release: typing.hold(handOver) };
    setShown(text);
  }

  function handOver() {
    if (!pending.current) return true;
    const { text } = pending.current;
    setTyped(null);
    return getTake()(text);
  }

  useOnUnmount(handOver);
  return { typed, setTyped, handOver };
}
