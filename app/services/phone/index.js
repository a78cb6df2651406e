import { newId } from "../newId.js";
import { haptics } from "./haptics.js";

export function createPhoneServices() {
  return {
    device: { hasMouse: false, sitePath: null },
    haptics,
    newId,
    // The app stores deliver releases.
    nextRelease: Promise.resolve(null),
  };
}
