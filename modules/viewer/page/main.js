import { adoptLanguage, ENGLISH, languageFor } from "../../text/index.js";
import { readEmbedOptions } from "../embed.js";
import { serveApp } from "./hosted.js";
import { showFragment } from "./standalone.js";

/** An embed's address names its language, and the app writes its own into the page. */
function chooseLanguage() {
  const page = document.documentElement;
  const { lang = page.lang } = readEmbedOptions(window.location.search);
  const language = languageFor([ENGLISH, ...globalThis.BUNDLED_LANGUAGES], [lang]);
  adoptLanguage(language);
  page.lang = language.locale;
}

async function start() {
  chooseLanguage();
  if (document.body.dataset.view === "hosted") serveApp(document.getElementById("bench"));
  else await showFragment();
}

start().finally(() => document.querySelector("main").removeAttribute("aria-busy"));
