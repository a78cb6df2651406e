import { createInstance } from "i18next";

import * as en from "./en/index.js";

// The viewer and the compute thread are built with only the messages that they use.
const english = globalThis.BUNDLED_MESSAGES ? JSON.parse(globalThis.BUNDLED_MESSAGES) : { ...en };

const translator = createInstance({
  lng: "en",
  fallbackLng: "en",
  resources: { en: english },
  defaultNS: false,
  initAsync: false,
  // Whatever writes a message into markup escapes it there.
  interpolation: { escapeValue: false },
  saveMissing: process.env.NODE_ENV !== "production",
  missingKeyHandler(_languages, topic, key) {
    throw new Error(`There is no message ${topic}:${key}`);
  },
});
translator.init();
// `{{label, midSentence}}` lowers a label's capital, unless it begins with a person's name.
translator.services.formatter.add("midSentence", (label) =>
  label.replace(/^(?!Abbe|Cauchy)./, (first) => first.toLowerCase()),
);

/** The message `"topic:key"` in the user's language, with its placeholders filled in. */
export const t = (key, values) => translator.t(key, values);

/** Adds topics, by name, that are left out of the first download. */
export function addTopics(topics, locale = "en") {
  for (const [topic, messages] of Object.entries(topics)) {
    translator.addResourceBundle(locale, topic, messages);
  }
}

/** The English message at a key, or the group of them, or undefined. */
export const messageAt = (key) => translator.getResource("en", ...key.split(":"));

export const translateInto = (locale) => void translator.changeLanguage(locale);

export const inEnglish = translator.getFixedT("en");
