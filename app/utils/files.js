// Files as the `files` service shares them.
import { withReadouts } from "../../modules/instruments/index.js";
import { serializeScheme } from "../../modules/scheme/index.js";

export const jsonFile = (name, text) => ({
  name: `${name}.json`,
  mimeType: "application/json",
  text,
});

export const csvFile = (name, text) => ({ name: `${name}.csv`, mimeType: "text/csv", text });

export const schemeFile = (scheme, readings) =>
  jsonFile(
    scheme.name,
    serializeScheme({ ...scheme, elements: withReadouts(scheme.elements, readings) }),
  );
