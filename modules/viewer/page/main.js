import { serveApp } from "./hosted.js";
import { showFragment } from "./standalone.js";

const start = document.body.dataset.view === "hosted" ? serveApp : showFragment;
try {
  start(document.getElementById("bench"));
} finally {
  document.querySelector("main").removeAttribute("aria-busy");
}
