import { withReadouts } from "../../../modules/instruments/index.js";
import { serializeBackup, serializeScheme } from "../../../modules/scheme/index.js";

export const jsonFile = (name, text) => ({
  name: `${name}.json`,
  mimeType: "application/json",
  text,
});

export const schemeFile = (scheme) =>
  jsonFile(scheme.name, serializeScheme({ ...scheme, elements: withReadouts(scheme.elements) }));

export const backupFile = (schemes) =>
  jsonFile(`Sundog schemes ${new Date().toISOString().slice(0, 10)}`, serializeBackup(schemes));
