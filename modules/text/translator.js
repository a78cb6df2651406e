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

// i18next takes 0.07 ms for a message without a JIT, and a drag asks for the same ones at every step.
const said = new Map();
const MOST_KEPT = 2000;

/** The message `"topic:key"` in the user's language, with its placeholders filled in. */
export function t(key, values) {
  const isPlain = Object.values(values ?? {}).every((value) => typeof value !== "object");
  if (!isPlain) return translator.t(key, values);
  const request = JSON.stringify([key, values]);
  if (said.size > MOST_KEPT) said.clear();
  if (!said.has(request)) said.set(request, translator.t(key, values));
  return said.get(request);
}

/** Adds topics, by name, that are left out of the first download. */
export function addTopics(topics, locale = "en") {
  said.clear();
  for (const [topic, messages] of Object.entries(topics)) {
    translator.addResourceBundle(locale, topic, messages, false, true, { skipCopy: true });
  }
}

/** The English message at a key, or the group of them, or undefined. */
export const messageAt = (key) => translator.getResource("en", ...key.split(":"));

export function translateInto(locale) {
  said.clear();
  translator.changeLanguage(locale);
}

export const inEnglish = translator.getFixedT("en");
