import { languages } from "../languages.js";
import { loadViewerPage } from "../loadViewerPage.js";
import { newId } from "../newId.js";
import { clipboard } from "./clipboard.js";
import { createWorkerCompute } from "./compute.js";
import { createDisplay } from "./display.js";
import { files } from "./files.js";
import { haptics } from "./haptics.js";
import { keyboard } from "./keyboard.js";
import { createLifecycle } from "./lifecycle.js";
import { createLinks } from "./links.js";
import { watchForRelease } from "./nextRelease.js";
import { printer } from "./printer.js";
import { createStorage } from "./storage.js";
import ViewerHost from "./ViewerHost.jsx";

export function createBrowserServices() {
  return {
    device: {
      hasMouse: !window.matchMedia("(pointer: coarse)").matches,
      sitePath: window.location.pathname,
    },
    languages,
    locales: {
      preferred: () => navigator.languages,
      declare: (locale) => document.documentElement.setAttribute("lang", locale),
    },
    storage: createStorage(),
    files,
    printer,
    display: createDisplay(),
    // A browser is quick enough to draw each preview as it comes into view.
    previews: null,
    clipboard,
    links: createLinks(),
    lifecycle: createLifecycle(),
    viewer: { Host: ViewerHost, loadPage: loadViewerPage },
    compute: createWorkerCompute(),
    haptics,
    keyboard,
    newId,
    nextRelease: watchForRelease(),
  };
}
