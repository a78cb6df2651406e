import { existsSync } from "node:fs";
import path from "node:path";

// The headless shell opens a page in less than half the time.
const NAMES = ["chromium-headless-shell", "chromium", "chromium-browser", "google-chrome"];

/** The browser for tests and tools: `CHROMIUM_PATH`, or else the first one on the PATH. */
export function findChromium() {
  const folders = process.env.PATH.split(path.delimiter);
  const candidates = NAMES.flatMap((name) => folders.map((folder) => path.join(folder, name)));
  const found = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!found) throw new Error("Chromium is not on the PATH. Install it, or set CHROMIUM_PATH.");
  return found;
}
