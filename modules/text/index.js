// Every word that users read. A topic's messages are one file, en/<topic>.json; see docs/text.md.

export { phrase, PhrasedError, say, sayInEnglish } from "./phrases.js";
export { t } from "./translator.js";
