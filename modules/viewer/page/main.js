import { serveApp } from "./hosted.js";
import { showFragment } from "./standalone.js";

try {
  if (document.body.dataset.view === "hosted") serveApp(document.getElementById("bench"));
  else showFragment();
} finally {
  document.querySelector("main").removeAttribute("aria-busy");
}
