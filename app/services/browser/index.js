import { newId } from "../newId.js";
import { haptics } from "./haptics.js";
import { watchForRelease } from "./nextRelease.js";

export function createBrowserServices() {
  return {
    device: {
      hasMouse: !window.matchMedia("(pointer: coarse)").matches,
      sitePath: window.location.pathname,
    },
    haptics,
    newId,
    nextRelease: watchForRelease(),
  };
}
