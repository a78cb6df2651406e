import { currentLanguage } from "./languages.js";
import { t } from "./translator.js";

// Making a collator takes milliseconds.
const collators = {};

/** Compares two texts as the language's dictionaries do, and with "Lens 2" before "Lens 10". */
export function alphabetically(a, b) {
  const { locale } = currentLanguage();
  collators[locale] ??= new Intl.Collator(locale, { numeric: true, sensitivity: "accent" });
  return collators[locale].compare(a, b);
}

/** Statements that have no full stops of their own, one after another. */
export const inTurn = ([start = "", ...rest]) =>
  rest.reduce((first, second) => t("common:inTurn", { first, second }), start);
