import { serveApp } from "./hosted.js";
import { showFragment } from "./standalone.js";

const start = document.body.dataset.view === "hosted" ? serveApp : showFragment;
start(document.getElementById("bench"));
document.querySelector("main").removeAttribute("aria-busy");
