function comboOf({ key, ctrlKey, metaKey, altKey, shiftKey }) {
  const held = [(ctrlKey || metaKey) && "mod", altKey && "alt", shiftKey && "shift"];
  return [...held.filter(Boolean), key.length === 1 ? key.toLowerCase() : key].join("+");
}

const isTextInput = ({ tagName }) => tagName === "INPUT" || tagName === "TEXTAREA";

export const keyboard = {
  isTyping: () => isTextInput(document.activeElement),

  /** `listener(combo, {isTyping})` returns true for a key that it takes. Returns what stops it. */
  onKey(listener) {
    const listening = new AbortController();
    // Text inputs let no key bubble, so theirs are caught on the way down. Any other control gets
    // a key first, and keeps it by preventing its default.
    for (const isTyping of [true, false]) {
      const onKeyDown = (event) => {
        if (!event.key || event.defaultPrevented || isTextInput(event.target) !== isTyping) return;
        if (document.querySelector("[aria-modal]")) return;
        if (listener(comboOf(event), { isTyping })) event.preventDefault();
      };
      window.addEventListener("keydown", onKeyDown, {
        capture: isTyping,
        signal: listening.signal,
      });
    }
    return () => listening.abort();
  },
};
