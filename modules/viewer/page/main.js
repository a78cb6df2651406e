import { serveApp } from "./hosted.js";
import { showFragment } from "./standalone.js";

async function start() {
  if (document.body.dataset.view === "hosted") serveApp(document.getElementById("bench"));
  else await showFragment();
}

start().finally(() => document.querySelector("main").removeAttribute("aria-busy"));
