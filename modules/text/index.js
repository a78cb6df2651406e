// Every word and number that users read. A topic's messages are one file, en/<topic>.json; see
// docs/contributing/text.md.

export { toCsv } from "./csv.js";
export {
  adoptLanguage,
  currentLanguage,
  ENGLISH,
  languageFor,
  loadLanguage,
  packLanguage,
  SIGN_CONVENTIONS,
  switchLanguage,
  withLongTexts,
} from "./languages.js";
export { alphabetically, inTurn } from "./lists.js";
export {
  amount,
  formatAmount,
  formatAngle,
  formatFigure,
  formatFixed,
  formatInUnit,
  formatLength,
  formatNumber,
  formatReading,
  formatShare,
  lowerLimit,
  subscriptOf,
  upperLimit,
  withoutTrailingZeros,
} from "./numbers/format.js";
export { readAmount } from "./numbers/read.js";
export { isLength, shownUnit, unitsOffered } from "./numbers/units.js";
export { phrase, PhrasedError, say, sayInEnglish } from "./phrases.js";
export { addTopics, messageAt, t } from "./translator.js";
