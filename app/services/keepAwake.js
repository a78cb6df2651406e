import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

/** Keeps the screen lit, where the system allows it. Returns the function that stops it. */
export function keepAwake() {
  const asked = activateKeepAwakeAsync().catch(() => {});
  return () => void asked.then(() => deactivateKeepAwake()).catch(() => {});
}
