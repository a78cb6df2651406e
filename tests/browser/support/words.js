import { messagesOf, readCatalogue } from "../../../scripts/text/catalogues.js";

/** `(key) => message` in a language, for messages without placeholders. */
export function wordsIn(code) {
  const messages = messagesOf(readCatalogue(code));
  return (key) => messages.get(key).forms[""];
}
