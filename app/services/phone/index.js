import { newId } from "../newId.js";
import { clipboard } from "./clipboard.js";
import { files } from "./files.js";
import { haptics } from "./haptics.js";
import { createLifecycle } from "./lifecycle.js";
import { createLinks } from "./links.js";
import { previews } from "./previews.js";
import { storage } from "./storage.js";

export function createPhoneServices() {
  return {
    device: { hasMouse: false, sitePath: null },
    storage,
    files,
    previews,
    clipboard,
    links: createLinks(),
    lifecycle: createLifecycle(),
    haptics,
    newId,
    // The app stores deliver releases.
    nextRelease: Promise.resolve(null),
  };
}
