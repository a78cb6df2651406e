// Hermes has no plural rules of its own.
import "intl-pluralrules";
import { getLocales } from "expo-localization";

import { languages } from "../languages.js";
import { loadViewerPage } from "../loadViewerPage.js";
import { newId } from "../newId.js";
import { clipboard } from "./clipboard.js";
import { createWebViewCompute } from "./compute.jsx";
import { createDisplay } from "./display.js";
import { files } from "./files.js";
import { haptics } from "./haptics.js";
import { keyboard } from "./keyboard.js";
import { createLifecycle } from "./lifecycle.js";
import { createLinks } from "./links.js";
import { previews } from "./previews.js";
import { printer } from "./printer.js";
import { storage } from "./storage.js";
import ViewerHost from "./ViewerHost.jsx";

export function createPhoneServices() {
  return {
    device: { hasMouse: false, sitePath: null },
    languages,
    locales: { preferred: () => getLocales().map(({ languageTag }) => languageTag), declare() {} },
    storage,
    files,
    printer,
    display: createDisplay(),
    previews,
    clipboard,
    links: createLinks(),
    lifecycle: createLifecycle(),
    viewer: { Host: ViewerHost, loadPage: loadViewerPage },
    compute: createWebViewCompute(),
    haptics,
    keyboard,
    newId,
    // The app stores deliver releases.
    nextRelease: Promise.resolve(null),
  };
}
