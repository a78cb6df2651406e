import { currentLanguage } from "../languages.js";

const marksByLocale = {};

// Intl is asked once for each locale: on Android each call crosses to Java, too slowly for a drag.
function readMarks(locale) {
  const written = (value, options) => new Intl.NumberFormat(locale, options).format(value);
  return {
    decimalMark: written(1.5).includes(",") ? "," : ".",
    percentSign: /\s%/.test(written(1, { style: "percent" })) ? "\u00a0%" : "%",
  };
}

/** A locale's `{decimalMark, percentSign}`. */
export function marksOf(units) {
  const locale = units?.locale ?? currentLanguage().locale;
  marksByLocale[locale] ??= readMarks(locale);
  return marksByLocale[locale];
}
