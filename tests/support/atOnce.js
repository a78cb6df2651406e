// What the app does a slice at a time, with no pause.
import { runToEnd } from "../../modules/basics/index.js";
import { readScreensInSlices } from "../../modules/instruments/index.js";
import { parseImportInSteps, serializeBackupInSteps } from "../../modules/scheme/index.js";

export const readScreens = (elements) => runToEnd(readScreensInSlices({ elements }));

export const parseImport = (text) => runToEnd(parseImportInSteps(text));

export const serializeBackup = (schemes, records) =>
  runToEnd(serializeBackupInSteps(schemes, records));
